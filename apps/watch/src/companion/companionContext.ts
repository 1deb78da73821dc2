import { createContext } from 'react';
import type { WatchCompanion } from '../../../../src/core/companion/watchCompanion';
import type { LinkState } from '../../../../src/core/link/linkState';
import { useObservable } from '../../../../src/hooks/useObservable';
import { useRequiredContext } from '../../../../src/hooks/useRequiredContext';

export const CompanionContext = createContext<WatchCompanion | null>(null);

export function useCompanion(): WatchCompanion {
  return useRequiredContext(CompanionContext);
}

export function useLinkState(): LinkState {
  return useObservable(useCompanion().linkState);
}
