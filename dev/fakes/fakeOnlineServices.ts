import type { OnlineServices } from '../../src/core/device/services';
import { waitForDelay } from '../../src/core/link/abortSignals';
import type { Connectivity } from '../../src/core/online/connectivity';
import type { Endpoint } from '../../src/core/online/endpoint';
import type { OnlineAdapters } from '../../src/core/online/onlineAdapters';
import { OnlineError } from '../../src/core/online/onlineError';
import {
  REQUEST_TIMEOUT_MS,
  runRequest,
} from '../../src/core/online/runRequest';
import type { DeviceConditions } from './deviceConditions';
import { findErrorCode, type ServiceFault } from './serviceFaults';

export const REPLY_DELAY_MS = 400;

export const SAMPLE_TRANSCRIPT = 'running ten minutes late see you soon';
export const CORRECTED_TRANSCRIPT = 'Running ten minutes late, see you soon.';

const TRANSLATIONS = new Map([
  ['es:hello', 'hola'],
  ['es:Hello', 'Hola'],
  ['de:hello', 'hallo'],
  ['de:Hello', 'Hallo'],
  ['fr:hello', 'bonjour'],
  ['fr:Hello', 'Bonjour'],
  ['es:See you tomorrow', 'Hasta mañana'],
  ['de:See you tomorrow', 'Bis morgen'],
  ['fr:See you tomorrow', 'À demain'],
]);

/** The arguments of a call that would have left the device. */
export type RecordedRequest =
  | { service: 'speech'; audio: string; languageCodes: readonly string[] }
  | { service: 'translation'; text: string; target: string }
  | { service: 'correction'; text: string };

interface FakeOnlineServices extends OnlineServices {
  onlineRequests: RecordedRequest[];
}

/** Text outside the table comes back marked with `target`. */
function lookUpTranslation(text: string, target: string): string {
  return TRANSLATIONS.get(`${target}:${text}`) ?? `[${target}] ${text}`;
}

function createCorrection(text: string, fault: ServiceFault): string {
  switch (fault) {
    case 'emptyReply':
      return '';
    case 'addedContent':
      return `${text}. Sorry about that!`;
    default:
      return text.replaceAll(SAMPLE_TRANSCRIPT, CORRECTED_TRANSCRIPT);
  }
}

/** The fakes use the shipped `runRequest`, so its offline check, timeout and cancellation apply. */
export function createFakeOnlineServices(
  conditions: DeviceConditions,
): FakeOnlineServices {
  const connectivity: Connectivity = {
    isOnline: async () => conditions.isOnline,
  };
  const onlineRequests: RecordedRequest[] = [];

  function simulateRequest(
    { url }: Endpoint,
    request: RecordedRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const fault = conditions.serviceFault;
    const delayMs =
      fault === 'noAnswer' ? 2 * REQUEST_TIMEOUT_MS : REPLY_DELAY_MS;
    return runRequest({ connectivity, url, signal }, async requestSignal => {
      onlineRequests.push(request);
      await waitForDelay(delayMs, requestSignal);
      const errorCode = requestSignal.aborted
        ? 'unreachable'
        : findErrorCode(fault);
      if (errorCode) {
        throw new OnlineError(errorCode, `simulated fault ${fault}`);
      }
    });
  }

  const onlineAdapters: OnlineAdapters = {
    createTranslator: endpoint => ({
      async translate(text, target, signal) {
        await simulateRequest(
          endpoint,
          { service: 'translation', text, target },
          signal,
        );
        return { text: lookUpTranslation(text, target), detected: 'en' };
      },
    }),
    createTranscriber: endpoint => ({
      async transcribe(audio, languageCodes, signal) {
        await simulateRequest(
          endpoint,
          { service: 'speech', audio, languageCodes },
          signal,
        );
        return conditions.serviceFault === 'emptyReply'
          ? ''
          : SAMPLE_TRANSCRIPT;
      },
    }),
    createTextCorrector: endpoint => ({
      async correct(text, signal) {
        await simulateRequest(
          endpoint,
          { service: 'correction', text },
          signal,
        );
        return createCorrection(text, conditions.serviceFault);
      },
    }),
  };
  return { connectivity, onlineAdapters, onlineRequests };
}
