import { z } from 'zod';
import { CodedError } from '../common/codedError';
import { createEmitter } from '../common/emitter';
import { createRequestSender, serveRequests } from './requests';

const SCHEMAS = { getLength: { params: z.string(), result: z.int() } };

/** The sender and the server share one loopback channel. */
function createLoopback(getLength) {
  const chunks = createEmitter();
  const losses = createEmitter();
  const channel = {
    send: jest.fn(async chunk => chunks.emit(chunk)),
    onChunk: chunks.subscribe,
    onLost: losses.subscribe,
  };
  serveRequests(channel, SCHEMAS, { getLength });
  return {
    channel,
    sendRequest: createRequestSender(channel, SCHEMAS),
    loseConnection: losses.emit,
  };
}

test('matches concurrent requests to their results', async () => {
  const { sendRequest } = createLoopback(async text => text.length);

  expect(
    await Promise.all([
      sendRequest('getLength', 'a'),
      sendRequest('getLength', 'abc'),
    ]),
  ).toEqual([1, 3]);
});

test("passes on the code of the handler's error", async () => {
  const { sendRequest } = createLoopback(() =>
    Promise.reject(new CodedError('storageFull', 'no space left')),
  );

  await expect(sendRequest('getLength', 'a')).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test.each([
  ['getLength', 5],
  ['getWidth', 'a'],
  ['constructor', 'a'],
])(
  'refuses the request %s(%p) without calling a handler',
  async (name, params) => {
    const getLength = jest.fn();
    const { sendRequest } = createLoopback(getLength);

    await expect(sendRequest(name, params)).rejects.toMatchObject({
      code: 'incompatibleVersion',
    });
    expect(getLength).not.toHaveBeenCalled();
  },
);

test('rejects a request and drops its reply when the connection ends', async () => {
  const { channel, sendRequest, loseConnection } = createLoopback(
    async text => text.length,
  );

  const request = sendRequest('getLength', 'a');
  loseConnection();

  await expect(request).rejects.toMatchObject({ code: 'linkLost' });
  await new Promise(setImmediate);
  expect(channel.send).toHaveBeenCalledTimes(1);
});
