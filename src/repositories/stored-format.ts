import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeValue(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Throws if `json` is malformed, has an unknown format version or does not satisfy `schema`. */
export function parseValue<Value>(json: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
}
