import type { AxiosResponse } from 'axios';
import type { z } from 'zod';
import { OnlineError } from '../onlineError';
import { runRequest, type RequestContext } from '../runRequest';
import { classifyHttpError } from './classifyHttpError';

interface JsonRequest<Reply> extends RequestContext {
  headers: Record<string, string>;
  body: object;
  replySchema: z.ZodType<Reply>;
}

async function sendPost(
  { url, headers, body }: JsonRequest<unknown>,
  signal: AbortSignal,
): Promise<AxiosResponse<unknown>> {
  // Loaded on first use, so that the keyboard starts without it.
  const { default: axios } = await import('axios');
  try {
    return await axios.post(url, body, {
      headers,
      signal,
      // A redirect would carry the key to another URL. React Native ignores
      // this option, so NonetApplication.kt turns redirects off in OkHttp.
      maxRedirects: 0,
      withCredentials: false,
      validateStatus: null,
    });
  } catch {
    throw new OnlineError('unreachable', 'request ended without a response');
  }
}

/** The only function that reaches the network. */
export async function postJson<Reply>(
  request: JsonRequest<Reply>,
): Promise<Reply> {
  const { status, data } = await runRequest(request, signal =>
    sendPost(request, signal),
  );
  if (status >= 300) {
    throw new OnlineError(
      classifyHttpError(status, data),
      `response has HTTP status ${status}`,
    );
  }
  const reply = request.replySchema.safeParse(data);
  if (!reply.success) {
    throw new OnlineError('invalidReply', 'body does not match replySchema');
  }
  return reply.data;
}
