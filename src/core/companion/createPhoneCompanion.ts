import { z } from 'zod';
import { createObservable } from '../common/observable';
import type { ValidationResult } from '../common/validationResult';
import type { PhoneServices } from '../device/services';
import {
  isLanguageCode,
  LANGUAGE_CODES,
  type LanguageCode,
} from '../languages/languageCodes';
import { createPhoneLink } from '../link/linkRoles';
import { createRequestSender, serveRequests } from '../link/requests';
import { createEndpointStore } from '../online/endpointStore';
import { TRANSFER_DIRECTORY } from '../transfer/chunkedFile';
import { createFileId } from '../transfer/fileId';
import { getTransferErrorCode } from '../transfer/transferError';
import {
  findPackJob,
  transferJobSchema,
  type TransferErrorCode,
} from '../transfer/transferJob';
import { createTransferQueue } from '../transfer/transferQueue';
import { openBackupLibrary } from './backupLibrary';
import { PHONE_REQUESTS, WATCH_REQUESTS } from './companionRequests';
import { createEndpointSync } from './endpointSync';
import { pairWithWatch } from './pairWithWatch';
import type { PhoneCompanion, PhoneCompanionState } from './phoneCompanion';
import { runPhoneJob, writeEntriesArchive } from './phoneJobs';
import { createStoredList } from './storedList';

async function captureErrorCode<Value>(
  operation: () => Promise<Value>,
): Promise<ValidationResult<Value, TransferErrorCode>> {
  try {
    return { isValid: true, value: await operation() };
  } catch (error) {
    return { isValid: false, errorCode: getTransferErrorCode(error, 'phone') };
  }
}

export async function createPhoneCompanion(
  services: PhoneServices,
): Promise<PhoneCompanion> {
  const { keyValueStorage, fileStorage, frameTransport } = services;
  const jobs = createStoredList(
    keyValueStorage,
    'companion:jobs',
    transferJobSchema,
  );
  const installedLanguages = createStoredList(
    keyValueStorage,
    'companion:languages',
    z.enum(LANGUAGE_CODES),
  );
  const library = await openBackupLibrary(services);
  if (jobs.getValue().length === 0) {
    await fileStorage.removePath(TRANSFER_DIRECTORY);
  }

  const link = await createPhoneLink(services, frameTransport);
  const sendRequest = createRequestSender(link, WATCH_REQUESTS);
  serveRequests(link, PHONE_REQUESTS, {
    async reportLanguages(languageCodes) {
      installedLanguages.setValue(languageCodes.filter(isLanguageCode));
      return null;
    },
  });
  const queue = createTransferQueue({
    services,
    jobs,
    isConnected: link.isConnected,
    runJob: run => runPhoneJob({ ...run, fileStorage, sendRequest }, library),
  });
  const endpointSync = createEndpointSync({
    localStore: createEndpointStore(services.secretStorage),
    keyValueStorage,
    isConnected: link.isConnected,
    sendRequest,
  });
  link.onUnpaired(() => {
    endpointSync.clearFinishedDeliveries();
    queue.removeJobs(() => true);
    installedLanguages.setValue([]);
  });

  function installPack(languageCode: LanguageCode): string {
    const existingJob = findPackJob(jobs.getValue(), languageCode);
    if (!existingJob) {
      return queue.addJob({ kind: 'pack', languageCode });
    }
    queue.retryJob(existingJob.id);
    return existingJob.id;
  }

  function computeState(): PhoneCompanionState {
    const { peerName, ...linkState } = link.state.getValue();
    return {
      ...linkState,
      watchName: peerName,
      installedLanguages: installedLanguages.getValue(),
      jobs: jobs.getValue(),
      backups: library.backups.getValue(),
      endpointDeliveries: endpointSync.deliveries.getValue(),
    };
  }

  const state = createObservable(computeState());
  for (const source of [
    link.state,
    installedLanguages,
    jobs,
    library.backups,
    endpointSync.deliveries,
  ]) {
    source.subscribe(() => state.setValue(computeState()));
  }

  return {
    state,
    requestPermission: link.requestPermission,
    openBluetoothSettings: () => frameTransport.openBluetoothSettings(),
    async pair(code) {
      const result = await pairWithWatch(link, code);
      if (result === 'paired') {
        endpointSync.clearFinishedDeliveries();
      }
      return result;
    },
    cancelPairing: link.cancelConnect,
    unpair: link.unpair,
    installPack,
    downloadBackup: () => queue.addJob({ kind: 'backup' }),
    restoreBackup: (backupId, { includePreferences }) =>
      queue.addJob({ kind: 'restore', backupId, includePreferences }),
    sendEntries: entries =>
      captureErrorCode(async () => {
        const jobId = createFileId();
        await writeEntriesArchive(services, entries, jobId);
        return queue.addJob(
          { kind: 'restore', backupId: null, includePreferences: false },
          jobId,
        );
      }),
    retryJob: queue.retryJob,
    removeJob: jobId =>
      queue.removeJobs(job => job.id === jobId && job.state !== 'verifying'),
    importBackup: file => captureErrorCode(() => library.importFile(file)),
    deleteBackup(backupId) {
      queue.removeJobs(
        job => job.kind === 'restore' && job.backupId === backupId,
      );
      return library.deleteBackup(backupId);
    },
    endpointStore: endpointSync.endpointStore,
    sendEndpoint: endpointSync.sendEndpoint,
    dispose: link.dispose,
  };
}
