import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import {
  createChatBody,
  createSpeechBody,
  createTranslationBody,
} from '../../../../test/support/serviceReplies';
import { createHttpAdapters } from './httpAdapters';

const SPECIAL_TEXT = 'She said "a < b" & it\'s\ntrue 👩🏽‍💻';

const adapters = createHttpAdapters({ isOnline: async () => true });
const { signal } = new AbortController();
let server;

beforeAll(async () => {
  server = await startLoopbackServer();
});
afterAll(() => server.stopServer());

function createEndpoint(overrides = {}) {
  return { url: `${server.url}/v1`, key: 'test-key', model: '', ...overrides };
}

describe('translation', () => {
  function translateToSpanish(text, endpoint = createEndpoint()) {
    return adapters.createTranslator(endpoint).translate(text, 'es', signal);
  }

  test('sends only the text and the target, with the key in a header', async () => {
    server.setReply({ body: createTranslationBody('hola') });

    await translateToSpanish(SPECIAL_TEXT);

    expect(server.requests).toEqual([
      {
        path: '/v1',
        headers: expect.objectContaining({ 'x-goog-api-key': 'test-key' }),
        body: { q: [SPECIAL_TEXT], target: 'es', format: 'text' },
      },
    ]);
  });

  test('sends the model if one is set', async () => {
    server.setReply({ body: createTranslationBody('hola') });

    await translateToSpanish('hello', createEndpoint({ model: 'nmt' }));

    expect(server.requests[0].body.model).toBe('nmt');
  });

  test('returns the exact text and the detected language', async () => {
    server.setReply({ body: createTranslationBody(SPECIAL_TEXT) });

    expect(await translateToSpanish('hello')).toEqual({
      text: SPECIAL_TEXT,
      detected: 'en',
    });
  });

  test.each([createTranslationBody(''), { data: { translations: [] } }])(
    'rejects the empty reply %j',
    async body => {
      server.setReply({ body });

      await expect(translateToSpanish('hello')).rejects.toMatchObject({
        code: 'invalidReply',
      });
    },
  );
});

describe('speech', () => {
  function transcribeAudio() {
    return adapters
      .createTranscriber(createEndpoint())
      .transcribe('AAAA', ['de', 'en'], signal);
  }

  test('sends only the audio and the languages, with the key in a header', async () => {
    server.setReply({ body: createSpeechBody('hallo') });

    await transcribeAudio();

    expect(server.requests).toEqual([
      {
        path: '/v1',
        headers: expect.objectContaining({ 'x-goog-api-key': 'test-key' }),
        body: {
          config: {
            encoding: 'LINEAR16',
            sampleRateHertz: 16_000,
            languageCode: 'de-DE',
            alternativeLanguageCodes: ['en-US'],
            enableAutomaticPunctuation: true,
          },
          audio: { content: 'AAAA' },
        },
      },
    ]);
  });

  test('joins consecutive results', async () => {
    server.setReply({ body: createSpeechBody('Hello.', ` ${SPECIAL_TEXT}`) });

    expect(await transcribeAudio()).toBe(`Hello. ${SPECIAL_TEXT}`);
  });

  test.each([{ totalBilledTime: '2s' }, { results: [{ alternatives: [{}] }] }])(
    'returns no text for the empty reply %j',
    async body => {
      server.setReply({ body });

      expect(await transcribeAudio()).toBe('');
    },
  );
});

describe('correction', () => {
  function requestCorrection(text, path = '/v1') {
    const endpoint = createEndpoint({ url: server.url + path, model: 'small' });
    return adapters.createTextCorrector(endpoint).correct(text, signal);
  }

  test('sends the text as its own message, with the key in a header', async () => {
    server.setReply({ body: createChatBody('Hi.') });

    await requestCorrection(SPECIAL_TEXT);

    expect(server.requests).toEqual([
      {
        path: '/v1/chat/completions',
        headers: expect.objectContaining({ authorization: 'Bearer test-key' }),
        body: {
          model: 'small',
          messages: [
            {
              role: 'system',
              content: expect.not.stringContaining('She said'),
            },
            { role: 'user', content: SPECIAL_TEXT },
          ],
        },
      },
    ]);
  });

  test.each(['/v1/', '/v1/chat/completions'])(
    'accepts the path %s',
    async path => {
      server.setReply({ body: createChatBody('Hi.') });

      await requestCorrection('hi', path);

      expect(server.requests[0].path).toBe('/v1/chat/completions');
    },
  );

  test.each([
    [SPECIAL_TEXT, SPECIAL_TEXT],
    ['', ''],
    [null, ''],
  ])('returns the content %j as %j', async (content, expectedText) => {
    server.setReply({ body: createChatBody(content) });

    expect(await requestCorrection('hi')).toBe(expectedText);
  });

  test.each([
    { message: { content: null, refusal: 'I cannot help with that.' } },
    { message: undefined, finish_reason: 'content_filter: PROHIBITED_CONTENT' },
    { finish_reason: 'length' },
  ])('reports the choice %j as refused', async choice => {
    server.setReply({ body: createChatBody('Hi', choice) });

    await expect(requestCorrection('hi')).rejects.toMatchObject({
      code: 'refused',
    });
  });
});
