import type { PhoneServices } from '../../src/core/device/services';
import type { FrameTransport } from '../../src/core/link/frameTransport';
import type {
  FileExchange,
  PickedFile,
} from '../../src/core/storage/fileExchange';
import type { FileStorage } from '../../src/core/storage/fileStorage';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from './fakeDevice';

/** A document outside the app's storage. */
export interface ExternalFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakePhoneOptions extends FakeDeviceOptions {
  frameTransport: FrameTransport;
  /** Replaces `filesToPick` and `sharedFiles`. */
  fileExchange?: FileExchange;
}

export interface FakePhone extends FakeDevice {
  services: PhoneServices;
  /** The file picker returns these in order, and is cancelled when none is left. */
  filesToPick: ExternalFile[];
  sharedFiles: ExternalFile[];
}

export function createPickedFile(
  { name, bytes }: ExternalFile,
  fileStorage: FileStorage,
): PickedFile {
  return {
    name,
    size: bytes.length,
    async copyTo(destinationPath) {
      await fileStorage.removePath(destinationPath);
      await fileStorage.appendChunk(destinationPath, bytes);
    },
  };
}

export function createFakePhone({
  frameTransport,
  fileExchange,
  ...deviceOptions
}: FakePhoneOptions): FakePhone {
  const device = createFakeDevice('Pixel 9', deviceOptions);
  const { fileStorage } = device.services;
  const filesToPick: ExternalFile[] = [];
  const sharedFiles: ExternalFile[] = [];

  const memoryFileExchange: FileExchange = {
    async pickFile() {
      const file = filesToPick.shift();
      return file ? createPickedFile(file, fileStorage) : null;
    },
    async shareArchive(path) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      sharedFiles.push({ name, bytes: fileStorage.readBytesSync(path) });
    },
  };

  return {
    ...device,
    filesToPick,
    sharedFiles,
    services: {
      ...device.services,
      frameTransport,
      fileExchange: fileExchange ?? memoryFileExchange,
    },
  };
}
