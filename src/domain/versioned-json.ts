import type { ZodType } from 'zod';

export type VersionedJsonResult<Data> =
  { ok: true; data: Data } | { ok: false; errorCode: 'corrupt' | 'unsupportedVersion' };

/** Parses JSON `text` with `schema`. `newerVersionSchema` recognizes data of a later release. */
export function parseVersionedJson<Data>(
  text: string,
  schema: ZodType<Data>,
  newerVersionSchema: ZodType,
): VersionedJsonResult<Data> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { ok: false, errorCode: 'corrupt' };
  }
  const result = schema.safeParse(json);
  if (result.success) return { ok: true, data: result.data };
  const isNewerVersion = newerVersionSchema.safeParse(json).success;
  return { ok: false, errorCode: isNewerVersion ? 'unsupportedVersion' : 'corrupt' };
}
