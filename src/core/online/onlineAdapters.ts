import type { Endpoint } from './endpoint';
import type { TextCorrector } from './textCorrector';
import type { Transcriber } from './transcriber';
import type { Translator } from './translator';

/** Creating an adapter makes no request. */
export interface OnlineAdapters {
  createTranslator(endpoint: Endpoint): Translator;
  createTranscriber(endpoint: Endpoint): Transcriber;
  createTextCorrector(endpoint: Endpoint): TextCorrector;
}
