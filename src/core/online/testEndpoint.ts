import { base64 } from '@scure/base';
import { SAMPLE_RATE_HZ } from './audioRecorder';
import type { Endpoint, ServiceName } from './endpoint';
import type { OnlineAdapters } from './onlineAdapters';

const SAMPLE_TEXT = 'hello';

/** Half a second of 16-bit samples. */
const SILENCE_BYTE_COUNT = SAMPLE_RATE_HZ;

/** Sends a fixed sample, and rejects as a request with the user's data would. */
export function testEndpoint(
  adapters: OnlineAdapters,
  service: ServiceName,
  endpoint: Endpoint,
  signal: AbortSignal,
): Promise<unknown> {
  switch (service) {
    case 'speech': {
      const silence = base64.encode(new Uint8Array(SILENCE_BYTE_COUNT));
      return adapters
        .createTranscriber(endpoint)
        .transcribe(silence, ['en'], signal);
    }
    case 'translation':
      return adapters
        .createTranslator(endpoint)
        .translate(SAMPLE_TEXT, 'es', signal);
    case 'correction':
      return adapters
        .createTextCorrector(endpoint)
        .correct(SAMPLE_TEXT, signal);
  }
}
