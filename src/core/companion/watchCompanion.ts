import { readBackupArchive, writeBackupArchive } from '../backup/backupArchive';
import { createBackup, type UserData } from '../backup/createBackup';
import { mergeBackup } from '../backup/mergeBackup';
import type { Subscribe } from '../common/emitter';
import { createObservable, type Observable } from '../common/observable';
import type { DeviceServices } from '../device/services';
import type { LanguageCode } from '../languages/languageCodes';
import type { FrameTransport } from '../link/frameTransport';
import { createWatchLink } from '../link/linkRoles';
import type { LinkState } from '../link/linkState';
import { createPairingCode, type PairingCode } from '../link/pairingCode';
import { createRequestSender, serveRequests } from '../link/requests';
import type { EndpointStore } from '../online/endpointStore';
import type { TransferJob } from '../transfer/transferJob';
import {
  createTransferServer,
  type TransferTarget,
} from '../transfer/transferServer';
import { PHONE_REQUESTS, WATCH_REQUESTS } from './companionRequests';

/** The watch's data, as far as the phone can read and change it. */
export interface WatchDataAccess {
  getUserData(): UserData;
  /** Resolves when `userData` is stored. */
  replaceUserData(userData: UserData): Promise<void>;
  installPack(archive: {
    languageCode: LanguageCode;
    path: string;
    sha256: string;
  }): Promise<void>;
  onLanguagesChange: Subscribe<void>;
  writeEndpoint: EndpointStore['writeEndpoint'];
}

/** The watch's end of the link. */
export interface WatchCompanion {
  linkState: Observable<LinkState>;
  /** Set from `startPairing` until a phone pairs or `cancelPairing`, also after the code has expired. */
  pairingCode: Observable<PairingCode | null>;
  /** The phone's latest job, until it is cancelled or dismissed. */
  job: Observable<TransferJob | null>;
  /** Shows the system prompt, or the app's settings if the permission is blocked. */
  requestPermission(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  /** Creates a new code. An earlier pairing is suspended, and replaced only on success. */
  startPairing(): PairingCode;
  cancelPairing(): void;
  /** Removes the pairing and every partly transferred file. */
  unpair(): Promise<void>;
  /** Cancels a job in the state 'sending', or dismisses one that has ended. */
  removeJob(): void;
  /** Closes the connection and stops every timer. */
  dispose(): void;
}

function createTransferTarget(
  services: DeviceServices,
  dataAccess: WatchDataAccess,
): TransferTarget {
  return {
    async applyUpload(upload) {
      if (upload.kind === 'pack') {
        const { languageCode, path, checksum } = upload;
        await dataAccess.installPack({ languageCode, path, sha256: checksum });
        return null;
      }
      const backup = await readBackupArchive(services, upload.path);
      const { userData, summary } = mergeBackup(
        dataAccess.getUserData(),
        backup,
        upload,
      );
      await dataAccess.replaceUserData(userData);
      return summary;
    },
    writeBackup(path) {
      const backup = createBackup(
        dataAccess.getUserData(),
        services.deviceInfo.name,
        Date.now(),
      );
      return writeBackupArchive(services, backup, path);
    },
  };
}

export async function createWatchCompanion(
  services: DeviceServices,
  frameTransport: FrameTransport,
  dataAccess: WatchDataAccess,
): Promise<WatchCompanion> {
  const link = await createWatchLink(services, frameTransport);
  const pairingCode = createObservable<PairingCode | null>(null);
  const transferServer = createTransferServer(
    services.fileStorage,
    createTransferTarget(services, dataAccess),
  );
  const sendRequest = createRequestSender(link, PHONE_REQUESTS);
  serveRequests(link, WATCH_REQUESTS, {
    ...transferServer.handlers,
    async setEndpoint({ service, endpoint }) {
      await dataAccess.writeEndpoint(service, endpoint);
      return null;
    },
  });

  function reportLanguages(): void {
    if (link.isConnected.getValue()) {
      // The next connection repeats a report that is lost.
      sendRequest('reportLanguages', [
        ...dataAccess.getUserData().languageOrder,
      ]).catch(() => {});
    }
  }

  async function waitForPhone(code: PairingCode): Promise<void> {
    await link.connect(code);
    if (pairingCode.getValue() === code) {
      pairingCode.setValue(null);
    }
    code.expire();
  }

  link.isConnected.subscribe(reportLanguages);
  link.isConnected.subscribe(transferServer.handleConnectionChange);
  link.onUnpaired(transferServer.clear);
  const unsubscribe = dataAccess.onLanguagesChange(reportLanguages);

  return {
    linkState: link.state,
    pairingCode,
    job: transferServer.job,
    requestPermission: link.requestPermission,
    openBluetoothSettings: () => frameTransport.openBluetoothSettings(),
    startPairing() {
      const code = createPairingCode();
      pairingCode.setValue(code);
      waitForPhone(code);
      return code;
    },
    cancelPairing: link.cancelConnect,
    unpair: link.unpair,
    removeJob: transferServer.removeJob,
    dispose() {
      unsubscribe();
      link.dispose();
    },
  };
}
