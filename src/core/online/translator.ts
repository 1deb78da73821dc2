import { assertTextLength } from './textLimit';

export interface Translation {
  text: string;
  /** The code of the source language. Null if the service does not report it. */
  detected: string | null;
}

export interface Translator {
  /** `target` is one of translationLanguageCodes.json. Rejects with an `OnlineError`. */
  translate(
    text: string,
    target: string,
    signal: AbortSignal,
  ): Promise<Translation>;
}

/** Keeps the whitespace around `text`, which services drop. */
export async function translateText(
  translator: Translator,
  text: string,
  target: string,
  signal: AbortSignal,
): Promise<Translation> {
  assertTextLength(text);
  const trimmedText = text.trim();
  const translation = await translator.translate(trimmedText, target, signal);
  return {
    ...translation,
    text: text.replace(trimmedText, () => translation.text),
  };
}
