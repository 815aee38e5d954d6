import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { LIMITS, MEGABYTE } from '@/core/limits';
import { flag, ProblemError } from '@/core/problems';
import { SCHEMAS } from '@/core/records/entities';

const { id, farmId, placeId, tags, note, takenAt } = SCHEMAS.photo.shape;

/** Reads a JSON array, a comma list and a repeated field alike. */
const splitTags = (sent: unknown): string[] => [...new Set(String(sent).match(/[^\s,"[\]]+/g))];

export const uploadForm = z.object({
  file: z
    .instanceof(Buffer, { error: flag('required') })
    .meta({ type: 'string', format: 'binary' }),
  id: id.optional(),
  farmId,
  placeId,
  tags: z.preprocess(splitTags, tags).default([]),
  note,
  takenAt: takenAt.optional(),
});
export type Upload = z.output<typeof uploadForm>;

/** A field is cut off only well past the length at which the schema refuses it. */
export const FORM_LIMITS = { files: 1, fields: 20, fileSize: LIMITS.photoBytes, fieldSize: 65_536 };

const tooBig = (): ProblemError =>
  new ProblemError({ code: 'tooBig', field: 'file', limit: LIMITS.photoBytes / MEGABYTE });

/** Turns a multipart request into a body that `uploadForm` can check. An empty field is unset. */
export async function readForm(request: FastifyRequest): Promise<void> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + MEGABYTE) throw tooBig();
  const form = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      const earlier = form.get(part.fieldname);
      if (value !== '') form.set(part.fieldname, earlier ? [earlier, value].flat() : value);
    }
  } catch (error) {
    const isTooBig = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooBig ? tooBig() : new ProblemError({ code: 'invalid' });
  }
  request.body = Object.fromEntries(form);
}
