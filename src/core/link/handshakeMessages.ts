import { z } from 'zod';
import { REFUSAL_REASONS } from './linkErrors';
import { bytesSchema } from './messageCodec';

/** Covers every message of a connection. Raise it for any change but a new request type. */
export const PROTOCOL_VERSION = 1;

/** `Code` is the typed digits on the phone, and a `PairingCode` on the watch. */
export type Credential<Code> =
  | { method: 'code'; code: Code }
  | { method: 'secret'; secret: Uint8Array };

/** The first message in each direction has this field in every protocol version. */
export const versionSchema = z.object({ version: z.int() });

export const shareSchema = z.object({ share: bytesSchema });

export const offerSchema = shareSchema.extend({
  method: z.enum(['code', 'secret']),
});

export const confirmationSchema = z.object({ confirmation: bytesSchema });

export const refusalSchema = z.object({ refusal: z.enum(REFUSAL_REASONS) });
