import type { Connectivity } from '../connectivity';
import type { OnlineAdapters } from '../onlineAdapters';
import { createChatCorrector } from './chatCorrector';
import { createGoogleTranscriber } from './googleTranscriber';
import { createGoogleTranslator } from './googleTranslator';

export function createHttpAdapters(connectivity: Connectivity): OnlineAdapters {
  return {
    createTranslator: endpoint =>
      createGoogleTranslator(endpoint, connectivity),
    createTranscriber: endpoint =>
      createGoogleTranscriber(endpoint, connectivity),
    createTextCorrector: endpoint =>
      createChatCorrector(endpoint, connectivity),
  };
}
