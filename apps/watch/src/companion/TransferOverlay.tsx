import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isJobRunning } from '../../../../src/core/transfer/transferJob';
import { useObservable } from '../../../../src/hooks/useObservable';
import { useKeepScreenOn } from '../runtime/useKeepScreenOn';
import { useCompanion, useLinkState } from './companionContext';
import { TransferProgress } from './TransferProgress';
import { TransferResult } from './TransferResult';

interface TransferOverlayProps {
  children: ReactNode;
}

/** Covers `children` during a transfer, which the phone can start on any screen. */
export function TransferOverlay({
  children,
}: TransferOverlayProps): ReactElement {
  const companion = useCompanion();
  const job = useObservable(companion.job);
  // The phone connects only while its app is in use, which bounds this time.
  useKeepScreenOn(useLinkState().pairingState === 'paired');

  return (
    <View style={styles.container}>
      {/* A flattened view would re-parent `children` whenever `aria-hidden` changes. */}
      <View
        collapsable={false}
        style={styles.container}
        aria-hidden={job !== null}
      >
        {children}
      </View>
      {job && (
        <View style={StyleSheet.absoluteFill} testID={`transfer-${job.state}`}>
          {isJobRunning(job) ? (
            <TransferProgress job={job} onCancel={companion.removeJob} />
          ) : (
            <TransferResult job={job} onClose={companion.removeJob} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
