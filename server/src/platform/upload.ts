import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

const MEGABYTE = 1024 * 1024;
/** Room for the multipart boundaries and part headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

export const tooLarge = (maxMegabytes: number): Refusal =>
  new Refusal(413, `The file is over the limit of ${maxMegabytes.toLocaleString('en')} MB`);

const unreadable = (): Refusal =>
  new Refusal(400, 'Send the file as multipart form data, in a part named "file"');

/**
 * The uploaded file as a stream. A body that declares too great a length is refused unread;
 * any other is cut at the limit, which sets `file.truncated`.
 */
export async function openUpload(
  request: FastifyRequest,
  maxMegabytes: number,
): Promise<MultipartFile> {
  const fileSize = maxMegabytes * MEGABYTE;
  if (Number(request.headers['content-length']) > fileSize + ENVELOPE_BYTES) {
    throw tooLarge(maxMegabytes);
  }
  const upload = await request.file({ limits: { fileSize } }).catch(() => undefined);
  if (!upload) throw unreadable();
  return upload;
}

export async function readUpload(
  request: FastifyRequest,
  maxMegabytes: number,
): Promise<{ filename: string; bytes: Buffer }> {
  const upload = await openUpload(request, maxMegabytes);
  const bytes = await upload.toBuffer().catch(() => {
    throw upload.file.truncated ? tooLarge(maxMegabytes) : unreadable();
  });
  return { filename: upload.filename, bytes };
}
