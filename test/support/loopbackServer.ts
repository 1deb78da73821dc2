import axios from 'axios';
import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import { Agent, createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { generate } from 'selfsigned';

const HOST = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;

interface ReceivedRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: unknown;
}

/** A string `body` is sent as HTML, and any other as JSON. */
interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body: unknown;
}

/** Starts an HTTPS server with a new certificate, and makes axios trust it in this test file. */
export async function startLoopbackServer() {
  const { cert, private: key } = await generate(
    [{ name: 'commonName', value: HOST }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {
          name: 'subjectAltName',
          altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }],
        },
      ],
    },
  );
  axios.defaults.httpsAgent = new Agent({ ca: cert });
  axios.defaults.proxy = false;

  const requests: ReceivedRequest[] = [];
  let reply: Reply | null = null;
  const server = createServer({ cert, key }, async (request, response) => {
    requests.push({
      path: request.url!,
      headers: request.headers,
      body: await json(request),
    });
    server.emit('requestRecorded');
    if (reply) {
      const isHtml = typeof reply.body === 'string';
      response.writeHead(reply.status ?? 200, {
        'Content-Type': isHtml ? 'text/html' : 'application/json',
        ...reply.headers,
      });
      response.end(isHtml ? reply.body : JSON.stringify(reply.body));
    }
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    url: `https://${HOST}:${(server.address() as AddressInfo).port}`,
    requests,
    /** Null leaves requests unanswered. Clears `requests`. */
    setReply(newReply: Reply | null) {
      reply = newReply;
      requests.length = 0;
    },
    waitForRequest: () => once(server, 'requestRecorded'),
    async stopServer() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
