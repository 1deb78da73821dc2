import type { PhoneCompanion } from '../../../../src/core/companion/phoneCompanion';
import type { PhoneStore } from '../store/phoneStore';
import { entriesRemoved, transferChanged } from '../store/unsentListSlice';

/** Removes entries from the unsent list once the watch has merged them. A cancelled job leaves them. */
export function removeSentEntries(
  store: PhoneStore,
  companion: PhoneCompanion,
): void {
  const { transfer } = store.getState().unsentList;
  if (!transfer) {
    return;
  }
  const job = companion.state
    .getValue()
    .jobs.find(({ id }) => id === transfer.jobId);
  if (!job || job.state === 'done') {
    store.dispatch(transferChanged(null));
  }
  if (job?.state === 'done') {
    store.dispatch(entriesRemoved(transfer.wordList));
  }
}
