import { encode } from '@msgpack/msgpack';
import { z } from 'zod';
import { CodedError } from '../common/codedError';
import type { ChunkChannel } from './deviceLink';
import { LinkError } from './linkErrors';
import { decodeMessage } from './messageCodec';

/** The requests that one device answers, by name. */
type RequestSchemas = Record<string, { params: z.ZodType; result: z.ZodType }>;

export type SendRequest<Schemas extends RequestSchemas> = <
  Name extends keyof Schemas & string,
>(
  name: Name,
  params: z.input<Schemas[Name]['params']>,
) => Promise<z.output<Schemas[Name]['result']>>;

/** A handler that throws a `CodedError` passes its code to the sender. */
export type RequestHandlers<Schemas extends RequestSchemas> = {
  [Name in keyof Schemas]: (
    params: z.output<Schemas[Name]['params']>,
  ) => Promise<z.input<Schemas[Name]['result']>>;
};

/** The peer's handler failed. An unknown or malformed request has the code 'incompatibleVersion'. */
export class RemoteError extends CodedError<string> {}

const envelopeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('request'),
    id: z.int(),
    name: z.string(),
    params: z.unknown(),
  }),
  z.object({ type: z.literal('result'), id: z.int(), result: z.unknown() }),
  z.object({ type: z.literal('error'), id: z.int(), code: z.string() }),
]);

type Envelope = z.infer<typeof envelopeSchema>;
type RequestEnvelope = Extract<Envelope, { type: 'request' }>;

interface PendingRequest {
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

function parsePayload<Schema extends z.ZodType>(
  schema: Schema,
  payload: unknown,
): z.output<Schema> {
  const result = schema.safeParse(payload);
  if (!result.success) {
    throw new RemoteError(
      'incompatibleVersion',
      'payload does not match its schema',
    );
  }
  return result.data;
}

/** A request is not repeated: it rejects with a `LinkError` if the connection ends first. */
export function createRequestSender<Schemas extends RequestSchemas>(
  channel: ChunkChannel,
  schemas: Schemas,
): SendRequest<Schemas> {
  const pendingRequests = new Map<number, PendingRequest>();
  let nextId = 0;

  channel.onChunk(chunk => {
    const envelope = decodeMessage(chunk, envelopeSchema);
    const request = pendingRequests.get(envelope.id);
    if (envelope.type === 'result') {
      request?.resolve(envelope.result);
    } else if (envelope.type === 'error') {
      request?.reject(
        new RemoteError(
          envelope.code,
          `request ${envelope.id} failed on the peer`,
        ),
      );
    }
  });
  channel.onLost(() =>
    pendingRequests.forEach(({ reject }, id) =>
      reject(
        new LinkError(
          'linkLost',
          `connection ended before the reply to request ${id}`,
        ),
      ),
    ),
  );

  return async (name, params) => {
    const id = nextId++;
    try {
      const result = await new Promise((resolve, reject) => {
        pendingRequests.set(id, { resolve, reject });
        channel
          .send(encode({ type: 'request', id, name, params }))
          .catch(reject);
      });
      return parsePayload<Schemas[typeof name]['result']>(
        schemas[name].result,
        result,
      );
    } finally {
      pendingRequests.delete(id);
    }
  };
}

export function serveRequests<Schemas extends RequestSchemas>(
  channel: ChunkChannel,
  schemas: Schemas,
  handlers: RequestHandlers<Schemas>,
): void {
  let lossCount = 0;

  function callHandler<Name extends keyof Schemas>(
    name: Name,
    params: unknown,
  ): Promise<unknown> {
    return handlers[name](
      parsePayload<Schemas[Name]['params']>(schemas[name].params, params),
    );
  }

  async function createReply({
    id,
    name,
    params,
  }: RequestEnvelope): Promise<Envelope> {
    if (!Object.hasOwn(schemas, name)) {
      return { type: 'error', id, code: 'incompatibleVersion' };
    }
    try {
      return { type: 'result', id, result: await callHandler(name, params) };
    } catch (error) {
      return {
        type: 'error',
        id,
        code: error instanceof CodedError ? error.code : 'unexpected',
      };
    }
  }

  async function answerRequest(request: RequestEnvelope): Promise<void> {
    const initialLossCount = lossCount;
    const reply = await createReply(request);
    // On a later connection the ID can belong to a request of a restarted peer.
    if (lossCount === initialLossCount) {
      // A failed send ends the connection, which rejects the peer's request.
      await channel.send(encode(reply)).catch(() => {});
    }
  }

  channel.onLost(() => lossCount++);
  channel.onChunk(chunk => {
    const envelope = decodeMessage(chunk, envelopeSchema);
    if (envelope.type === 'request') {
      answerRequest(envelope);
    }
  });
}
