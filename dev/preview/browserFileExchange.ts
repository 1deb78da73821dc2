import type { FileExchange } from '../../src/core/storage/fileExchange';
import type { FileStorage } from '../../src/core/storage/fileStorage';
import { createPickedFile } from '../fakes/fakePhone';

function openFileDialog(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Picks with the browser's file dialog, and shares by downloading. */
export function createBrowserFileExchange(
  fileStorage: FileStorage,
): FileExchange {
  return {
    async pickFile() {
      const file = await openFileDialog();
      if (!file) {
        return null;
      }
      const bytes = new Uint8Array(await file.arrayBuffer());
      return createPickedFile({ name: file.name, bytes }, fileStorage);
    },
    async shareArchive(path) {
      const anchor = document.createElement('a');
      anchor.download = path.slice(path.lastIndexOf('/') + 1);
      anchor.href = URL.createObjectURL(
        new Blob([new Uint8Array(fileStorage.readBytesSync(path))]),
      );
      anchor.click();
    },
  };
}
