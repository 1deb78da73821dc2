import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

export function toAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

/** Creates the missing parent directories of `path` and returns its absolute path. */
export async function prepareOutputPath(path: string): Promise<string> {
  const absolutePath = toAbsolutePath(path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
