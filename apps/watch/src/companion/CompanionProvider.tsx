import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  createWatchCompanion,
  type WatchCompanion,
} from '../../../../src/core/companion/watchCompanion';
import type { FrameTransport } from '../../../../src/core/link/frameTransport';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { CompanionContext } from './companionContext';
import { TransferOverlay } from './TransferOverlay';
import { createWatchDataAccess } from './watchDataAccess';

interface CompanionProviderProps {
  frameTransport: FrameTransport;
  children: ReactNode;
}

/** Runs the link while mounted. It renders `children` once the stored pairing has been read. */
export function CompanionProvider({
  frameTransport,
  children,
}: CompanionProviderProps): ReactElement | null {
  const runtime = useWatchRuntime();
  const [companion, setCompanion] = useState<WatchCompanion | null>(null);

  useEffect(() => {
    const creation = createWatchCompanion(
      runtime.services,
      frameTransport,
      createWatchDataAccess(runtime),
    );
    creation.then(setCompanion);
    return () => {
      creation.then(createdCompanion => createdCompanion.dispose());
    };
  }, [runtime, frameTransport]);

  return (
    companion && (
      <CompanionContext value={companion}>
        <TransferOverlay>{children}</TransferOverlay>
      </CompanionContext>
    )
  );
}
