// Response shapes that several areas use.
import { z } from 'zod';

export const emptySchema = z.object({});

/** An instant with the site's offset, as produced by `toSiteTimestamp`. */
export const timestampSchema = z.iso.datetime({ offset: true });

export interface Page<Item> {
  items: Item[];
  /** Pass as `cursor` to read the next page. Null on the last page. */
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A downloadable file. `url` is relative to the server and requires the bearer token. */
export const fileReferenceSchema = z.object({
  url: z.string(),
  name: z.string(),
  contentType: z.string(),
});
export type FileReference = z.infer<typeof fileReferenceSchema>;

export const historyEntrySchema = z.object({
  id: z.string(),
  at: timestampSchema,
  actorName: z.string(),
  summary: z.string(),
  note: z.string().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** The body of every error response. `message` and `fieldErrors` are written for end users. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
