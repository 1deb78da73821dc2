import { bytesToNumberBE } from '@noble/curves/utils.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { createObservable, type Observable } from '../common/observable';

export const PAIRING_CODE_LENGTH = 6;
export const PAIRING_CODE_LIFETIME_MS = 5 * 60_000;

const MAX_ATTEMPT_COUNT = 5;
/** Enough to make the modulo bias negligible. */
const RANDOM_BYTES = 16;

type PairingCodeStatus = 'active' | 'codeExpired' | 'tooManyAttempts';

/** The code that the watch shows. */
export interface PairingCode {
  digits: string;
  /** Unix time in milliseconds. */
  expiresAt: number;
  status: Observable<PairingCodeStatus>;
  /** Also reads the clock, because timers do not fire while the app is paused. */
  checkStatus(): PairingCodeStatus;
  recordFailedAttempt(): void;
  expire(): void;
}

function generateDigits(): string {
  return bytesToNumberBE(randomBytes(RANDOM_BYTES))
    .toString()
    .padStart(PAIRING_CODE_LENGTH, '0')
    .slice(-PAIRING_CODE_LENGTH);
}

export function createPairingCode(): PairingCode {
  const status = createObservable<PairingCodeStatus>('active');
  const expiresAt = Date.now() + PAIRING_CODE_LIFETIME_MS;
  const expiryTimer = setTimeout(
    () => deactivateCode('codeExpired'),
    PAIRING_CODE_LIFETIME_MS,
  );
  let failedAttemptCount = 0;

  function deactivateCode(newStatus: PairingCodeStatus): void {
    clearTimeout(expiryTimer);
    if (status.getValue() === 'active') {
      status.setValue(newStatus);
    }
  }

  return {
    digits: generateDigits(),
    expiresAt,
    status,
    checkStatus() {
      if (Date.now() >= expiresAt) {
        deactivateCode('codeExpired');
      }
      return status.getValue();
    },
    recordFailedAttempt() {
      failedAttemptCount++;
      if (failedAttemptCount >= MAX_ATTEMPT_COUNT) {
        deactivateCode('tooManyAttempts');
      }
    },
    expire: () => deactivateCode('codeExpired'),
  };
}
