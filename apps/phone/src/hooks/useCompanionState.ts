import type { PhoneCompanionState } from '../../../../src/core/companion/phoneCompanion';
import { useObservable } from '../../../../src/hooks/useObservable';
import { usePhoneRuntime } from '../runtime/PhoneProvider';

export function useCompanionState(): PhoneCompanionState {
  return useObservable(usePhoneRuntime().companion.state);
}
