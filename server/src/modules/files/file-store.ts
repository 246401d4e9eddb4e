// These functions check no access. The module that owns the referring record does.
import { randomUUID } from 'node:crypto';
import type { FileContent, FileReference, RouteRequest } from '@wirehand/core';
import type { EntityManager } from 'typeorm';
import { RecordLoader } from '../../platform/database/records.ts';
import { NotFoundError } from '../../platform/http/errors.ts';
import { StoredFile } from './stored-file.entity.ts';

const storedFiles = new RecordLoader(StoredFile, 'file');

export async function saveFile(
  manager: EntityManager,
  file: FileContent,
  owner: Pick<StoredFile, 'contractorId' | 'createdAt'>,
): Promise<string> {
  const id = randomUUID();
  await manager.insert(StoredFile, { ...file, ...owner, id, content: Buffer.from(file.content) });
  return id;
}

export async function readFileContent(
  manager: EntityManager,
  fileId: string,
): Promise<FileContent> {
  const file = await manager.findOne(StoredFile, {
    where: { id: fileId },
    select: { name: true, contentType: true, content: true },
  });
  if (!file) throw new NotFoundError('file');
  return file;
}

/** Describes a stored file as served by `request`. */
export async function describeFile(
  manager: EntityManager,
  fileId: string,
  request: RouteRequest,
): Promise<FileReference> {
  const { name, contentType } = await storedFiles.find(manager, { id: fileId });
  return { url: request.url, name, contentType };
}

export async function deleteFile(manager: EntityManager, fileId: string | null): Promise<void> {
  if (fileId) await manager.delete(StoredFile, fileId);
}
