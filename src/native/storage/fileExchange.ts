import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileExchange } from '../../core/storage/fileExchange';
import { runFileOperation } from './fileErrors';
import {
  prepareOutputPath,
  removeIfPresent,
  toAbsolutePath,
} from './filePaths';

// Document providers disagree about these types, and the picker disables every file of another type.
const MIME_TYPES = {
  zip: [
    'application/zip',
    'application/x-zip-compressed',
    'application/octet-stream',
  ],
  text: [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/octet-stream',
  ],
};

/** The file provider of react-native-share serves the cache directory but not the files directory. */
async function copyToShareDirectory(path: string): Promise<string> {
  const shareDirectory = `${CachesDirectoryPath}/share`;
  const copyPath = `${shareDirectory}/${path.split('/').at(-1)}`;
  await removeIfPresent(shareDirectory);
  await mkdir(shareDirectory);
  await copyFile(toAbsolutePath(path), copyPath);
  return copyPath;
}

export const fileExchange: FileExchange = {
  pickFile: async kind => {
    try {
      const [{ uri, name, size }] = await pick({ type: MIME_TYPES[kind] });
      return {
        name: name ?? '',
        size,
        copyTo: destinationPath =>
          runFileOperation(destinationPath, async () =>
            copyFile(uri, await prepareOutputPath(destinationPath)),
          ),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
  shareArchive: async path => {
    const copyPath = await runFileOperation(path, () =>
      copyToShareDirectory(path),
    );
    await Share.open({
      url: `file://${copyPath}`,
      type: 'application/zip',
      failOnCancel: false,
    });
  },
};
