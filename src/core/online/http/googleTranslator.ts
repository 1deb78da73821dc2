import { z } from 'zod';
import type { Connectivity } from '../connectivity';
import type { Endpoint } from '../endpoint';
import type { Translator } from '../translator';
import { postJson } from './postJson';

const translationSchema = z.object({
  translatedText: z.string().trim().min(1),
  detectedSourceLanguage: z.string().nullish(),
});

const replySchema = z.object({
  data: z.object({ translations: z.array(translationSchema).min(1) }),
});

/** Uses the wire format of Google Cloud Translation v2. */
export function createGoogleTranslator(
  { url, key, model }: Endpoint,
  connectivity: Connectivity,
): Translator {
  return {
    async translate(text, target, signal) {
      const { data } = await postJson({
        connectivity,
        url,
        signal,
        headers: { 'X-goog-api-key': key },
        // The default format is HTML, which escapes quotes and drops line breaks.
        body: { q: [text], target, format: 'text', model: model || undefined },
        replySchema,
      });
      const [{ translatedText, detectedSourceLanguage }] = data.translations;
      return { text: translatedText, detected: detectedSourceLanguage ?? null };
    },
  };
}
