import { decode } from '@msgpack/msgpack';
import { z } from 'zod';
import { LinkError } from './linkErrors';

export const bytesSchema = z.custom<Uint8Array>(
  value => value instanceof Uint8Array,
);

/** Decodes MessagePack from the peer and validates it. */
export function decodeMessage<Message>(
  bytes: Uint8Array,
  schema: z.ZodType<Message>,
): Message {
  try {
    return schema.parse(decode(bytes));
  } catch (cause) {
    throw new LinkError('invalidMessage', 'message does not match its schema', {
      cause,
    });
  }
}
