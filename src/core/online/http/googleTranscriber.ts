import { z } from 'zod';
import { SAMPLE_RATE_HZ } from '../audioRecorder';
import type { Connectivity } from '../connectivity';
import type { Endpoint } from '../endpoint';
import type { SpeechLanguageCode } from '../speechLanguages';
import type { Transcriber } from '../transcriber';
import { postJson } from './postJson';

const LANGUAGE_TAGS: Record<SpeechLanguageCode, string> = {
  ca: 'ca-ES',
  cs: 'cs-CZ',
  da: 'da-DK',
  de: 'de-DE',
  en: 'en-US',
  es: 'es-ES',
  fr: 'fr-FR',
  it: 'it-IT',
  lt: 'lt-LT',
  lv: 'lv-LV',
  nl: 'nl-NL',
  no: 'no-NO',
  pl: 'pl-PL',
  pt: 'pt-PT',
  ro: 'ro-RO',
  sk: 'sk-SK',
  sl: 'sl-SI',
  sv: 'sv-SE',
  tr: 'tr-TR',
};

// The JSON mapping of Protocol Buffers omits empty lists and strings.
const resultSchema = z.object({
  alternatives: z
    .array(z.object({ transcript: z.string().trim().default('') }))
    .default([]),
});

const replySchema = z.object({ results: z.array(resultSchema).default([]) });

/** Calls `speech:recognize` of Google Cloud Speech-to-Text v1. */
export function createGoogleTranscriber(
  { url, key, model }: Endpoint,
  connectivity: Connectivity,
): Transcriber {
  return {
    async transcribe(audio, languageCodes, signal) {
      const [languageCode, ...alternativeLanguageCodes] = languageCodes.map(
        code => LANGUAGE_TAGS[code],
      );
      const config = {
        encoding: 'LINEAR16',
        sampleRateHertz: SAMPLE_RATE_HZ,
        languageCode,
        alternativeLanguageCodes,
        enableAutomaticPunctuation: true,
        model: model || undefined,
      };
      const { results } = await postJson({
        connectivity,
        url,
        signal,
        headers: { 'X-goog-api-key': key },
        body: { config, audio: { content: audio } },
        replySchema,
      });
      return results
        .map(({ alternatives }) => alternatives.at(0)?.transcript)
        .filter(Boolean)
        .join(' ');
    },
  };
}
