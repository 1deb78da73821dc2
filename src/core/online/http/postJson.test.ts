import axios from 'axios';
import { Agent } from 'node:https';
import { inspect } from 'node:util';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import {
  createChatError,
  createGoogleError,
} from '../../../../test/support/serviceReplies';
import { SERVICE_NAMES } from '../endpoint';
import { testEndpoint } from '../testEndpoint';
import { createHttpAdapters } from './httpAdapters';

const KEY = 'secret-test-key';

let server;

beforeAll(async () => {
  server = await startLoopbackServer();
});
beforeEach(() => server.setReply(null));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});
afterAll(() => server.stopServer());

/** Calls the real adapter of `service` and resolves with its error. */
function captureError(
  service,
  {
    url = server.url,
    isOnline = true,
    signal = new AbortController().signal,
  } = {},
) {
  const adapters = createHttpAdapters({ isOnline: async () => isOnline });
  const endpoint = { url, key: KEY, model: 'small' };
  return testEndpoint(adapters, service, endpoint, signal).catch(
    error => error,
  );
}

describe.each(['translation', 'speech'])('a Google error from %s', service => {
  test.each([
    [400, 'Invalid Value', 'invalid', 'badRequest'],
    [400, 'API key not valid.', 'badRequest', 'rejectedKey'],
    [400, 'Bad language pair: en|xx', 'badRequest', 'unsupportedLanguage'],
    [400, 'Bad language code.', 'badRequest', 'unsupportedLanguage'],
    [401, 'Invalid Credentials', 'authError', 'rejectedKey'],
    [403, 'API has not been used', 'accessNotConfigured', 'rejectedKey'],
    [403, 'Daily Limit Exceeded', 'dailyLimitExceeded', 'quota'],
    [429, 'Quota exceeded', 'rateLimitExceeded', 'quota'],
    [500, 'Internal error', 'backendError', 'serviceFailure'],
  ])('%i "%s" (%s) is %s', async (status, message, reason, expectedCode) => {
    server.setReply(createGoogleError(status, message, reason));

    expect((await captureError(service)).code).toBe(expectedCode);
  });
});

describe('a chat error', () => {
  test.each([
    [400, 'Invalid request', 'invalid_value', 'badRequest'],
    [400, 'Reduce the length', 'context_length_exceeded', 'textTooLong'],
    [400, 'The prompt was filtered', 'content_filter', 'refused'],
    [401, 'Incorrect API key provided', 'invalid_api_key', 'rejectedKey'],
    [403, 'No access', 'permission_denied', 'rejectedKey'],
    [404, 'The model does not exist', 'model_not_found', 'badRequest'],
    [429, 'You exceeded your quota', 'insufficient_quota', 'quota'],
    [500, 'The server had an error', 'server_error', 'serviceFailure'],
  ])('%i "%s" (%s) is %s', async (status, message, code, expectedCode) => {
    server.setReply(createChatError(status, message, code));

    expect((await captureError('correction')).code).toBe(expectedCode);
  });

  test('is also recognised inside an array', async () => {
    const { body } = createGoogleError(400, 'API key not valid.', 'badRequest');
    server.setReply({ status: 400, body: [body] });

    expect((await captureError('correction')).code).toBe('rejectedKey');
  });
});

describe.each(SERVICE_NAMES)('the %s adapter', service => {
  test.each([
    [200, '<html>Sign in to Wi-Fi</html>', 'invalidReply'],
    [200, '', 'invalidReply'],
    [502, '<html>Bad gateway</html>', 'serviceFailure'],
  ])(
    'reports %i with the body %j as %s',
    async (status, body, expectedCode) => {
      server.setReply({ status, body });

      expect((await captureError(service)).code).toBe(expectedCode);
    },
  );

  test('times out after 10 s without an answer', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const error = captureError(service);
    await server.waitForRequest();

    jest.advanceTimersByTime(10_000);

    expect((await error).code).toBe('timeout');
  });

  test('ends the request when it is cancelled', async () => {
    const controller = new AbortController();
    const error = captureError(service, { signal: controller.signal });
    await server.waitForRequest();

    controller.abort();

    expect((await error).code).toBe('unreachable');
  });

  test('makes no request while offline', async () => {
    const error = await captureError(service, { isOnline: false });

    expect(error.code).toBe('offline');
    expect(server.requests).toEqual([]);
  });

  test('refuses a plain HTTP URL', async () => {
    const url = server.url.replace('https:', 'http:');

    expect((await captureError(service, { url })).code).toBe('badRequest');
  });

  test('does not follow a redirect', async () => {
    const headers = { Location: `${server.url}/moved` };
    server.setReply({ status: 307, headers, body: '' });

    const error = await captureError(service);

    expect(error.code).toBe('badRequest');
    expect(server.requests).toHaveLength(1);
  });

  test('sends nothing to a server with an untrusted certificate', async () => {
    jest.replaceProperty(axios.defaults, 'httpsAgent', new Agent());

    const error = await captureError(service);

    expect(error.code).toBe('unreachable');
    expect(server.requests).toEqual([]);
  });

  test('keeps the key out of its error', async () => {
    server.setReply(createChatError(401, `Incorrect key ${KEY}`, 'invalid'));

    expect(inspect(await captureError(service), { depth: 5 })).not.toContain(
      KEY,
    );
  });
});
