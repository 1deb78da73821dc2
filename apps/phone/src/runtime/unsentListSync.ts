import type { PhoneCompanion } from '../../../../src/core/companion/phoneCompanion';
import type { PhoneStore } from '../store/phoneStore';
import {
  entriesRemoved,
  isTransferOutdated,
  transferChanged,
} from '../store/unsentListSlice';

/** Removes entries from the unsent list once the watch has merged them. A cancelled job leaves them. */
function removeSentEntries(store: PhoneStore, companion: PhoneCompanion): void {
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

/** Keeps a deleted or corrected entry from reaching the watch. */
function cancelOutdatedTransfer(
  store: PhoneStore,
  companion: PhoneCompanion,
): void {
  const { unsentList } = store.getState();
  if (unsentList.transfer && isTransferOutdated(unsentList)) {
    companion.removeJob(unsentList.transfer.jobId);
  }
}

/** Keeps the unsent list consistent with the job that sends it. */
export function startUnsentListSync(
  store: PhoneStore,
  companion: PhoneCompanion,
): void {
  companion.state.subscribe(() => removeSentEntries(store, companion));
  store.subscribe(() => {
    removeSentEntries(store, companion);
    cancelOutdatedTransfer(store, companion);
  });
}
