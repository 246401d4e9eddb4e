import { z } from 'zod';
import { createPageSchema, fileReferenceSchema, timestampSchema } from './common.ts';
import { createTextField, idField, pageFields } from './fields.ts';
import type { Route } from './route.ts';

const threadIdSchema = z.object({ threadId: idField });
const messageIdSchema = threadIdSchema.extend({ messageId: idField });

const threadSchema = z.object({
  id: z.uuid(),
  contractorId: z.uuid(),
  contractorName: z.string().nullable(),
  jobId: z.uuid().nullable(),
  jobTitle: z.string().nullable(),
  preview: z.string().nullable(),
  lastMessageAt: timestampSchema,
  unreadCount: z.int(),
  isAwaitingAdmin: z.boolean(),
  /** The highest message sequence that the other side has read. */
  peerReadSequence: z.int(),
});
export type ThreadView = z.infer<typeof threadSchema>;

const messageSchema = z.object({
  id: z.uuid(),
  sequence: z.int(),
  senderId: z.uuid(),
  senderName: z.string(),
  /** Both `text` and `image` are null once the sender's data is deleted. */
  text: z.string().nullable(),
  image: fileReferenceSchema.nullable(),
  sentAt: timestampSchema,
});
export type MessageView = z.infer<typeof messageSchema>;

export const messageRoutes = {
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'List threads. Admins see unanswered ones first',
    access: 'user',
    input: z.object(pageFields),
    output: createPageSchema(threadSchema),
  },
  openThread: {
    method: 'POST',
    path: '/threads',
    summary: "Find or create a shop's support thread, or a job's thread",
    access: 'user',
    input: z.object({ contractorId: idField, jobId: idField.optional() }),
    output: z.object({ id: z.uuid() }),
  },
  getThread: {
    method: 'GET',
    path: '/threads/:threadId',
    summary: 'Read a thread',
    access: 'user',
    input: threadIdSchema,
    output: threadSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:threadId/messages',
    summary: 'List messages, newest first',
    access: 'user',
    input: threadIdSchema.extend(pageFields),
    output: createPageSchema(messageSchema),
  },
  sendMessage: {
    method: 'PUT',
    path: '/threads/:threadId/messages/:messageId',
    summary: 'Send text. Repeating a message id has no effect',
    access: 'user',
    input: messageIdSchema.extend({
      text: createTextField({ maxLength: 4000, requiredMessage: 'Write a message.' }),
    }),
    output: 'none',
  },
  sendImageMessage: {
    method: 'PUT',
    path: '/threads/:threadId/images/:messageId',
    summary: 'Send an image. Repeating a message id has no effect',
    access: 'user',
    isUpload: true,
    input: messageIdSchema,
    output: 'none',
  },
  downloadMessageImage: {
    method: 'GET',
    path: '/threads/:threadId/images/:messageId',
    summary: "Download a message's image",
    access: 'user',
    input: messageIdSchema,
    output: 'file',
  },
  markThreadRead: {
    method: 'PUT',
    path: '/threads/:threadId/read-mark',
    summary: 'Mark messages up to a sequence as read',
    access: 'user',
    input: threadIdSchema.extend({ sequence: z.int().min(0) }),
    output: 'none',
  },
} as const satisfies Record<string, Route>;
