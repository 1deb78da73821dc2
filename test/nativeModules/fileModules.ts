// These modules work on a temporary directory, so missing files and directories fail as on Android.
import { unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { registerNativeModule } from './registerNativeModule';

const rootDirectory = fs.mkdtempSync(`${tmpdir()}/nonet-`);
export const filesDirectory = `${rootDirectory}/files`;
export const cacheDirectory = `${rootDirectory}/cache`;

export function removeAllFiles() {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}

afterAll(removeAllFiles);

export const nativeFileSystem = registerNativeModule('ReactNativeFs', {
  getConstants: () => ({
    DocumentDirectoryPath: filesDirectory,
    CachesDirectoryPath: cacheDirectory,
  }),
  appendFile: jest.fn(async (path, data) =>
    fs.appendFileSync(path, data, 'base64'),
  ),
  copyFile: async (source, destination) => fs.copyFileSync(source, destination),
  copyFileAssets: async (assetPath, destination) =>
    fs.copyFileSync(`assets/${assetPath}`, destination),
  exists: async path => fs.existsSync(path),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  mkdir: async path => fs.mkdirSync(path, { recursive: true }),
  moveFile: async (source, destination) => fs.renameSync(source, destination),
  read: async (path, length, offset) =>
    fs.readFileSync(path).toString('base64', offset, offset + length),
  readDir: async path => fs.readdirSync(path).map(name => ({ name })),
  stat: async path => ({ size: fs.statSync(path).size }),
  unlink: async path => fs.rmSync(path, { recursive: true }),
});

registerNativeModule('NonetFileAccess', {
  readFileBytes: path => new Uint8Array(fs.readFileSync(path)).buffer,
  readFileText: async path => fs.readFileSync(path, 'utf8'),
  writeFileText: async (path, text) => fs.writeFileSync(path, text),
  readAssetText: async path => fs.readFileSync(`assets/${path}`, 'utf8'),
});

function readArchive(path: string) {
  return Object.entries(unzipSync(new Uint8Array(fs.readFileSync(path))));
}

export const nativeZipArchive = registerNativeModule('RNZipArchive', {
  // Like the library, this keeps the entries of an existing archive.
  zipFolder: async (directory, archivePath) => {
    const entries = fs.existsSync(archivePath) ? readArchive(archivePath) : [];
    for (const name of fs.readdirSync(directory)) {
      entries.push([
        name,
        new Uint8Array(fs.readFileSync(`${directory}/${name}`)),
      ]);
    }
    fs.writeFileSync(archivePath, zipSync(Object.fromEntries(entries)));
  },
  listContents: async archivePath =>
    readArchive(archivePath).map(([path, bytes]) => ({
      path,
      size: bytes.length,
    })),
  unzip: jest.fn(async (archivePath, directory) => {
    fs.mkdirSync(directory, { recursive: true });
    for (const [name, bytes] of readArchive(archivePath)) {
      fs.writeFileSync(`${directory}/${name}`, bytes);
    }
  }),
  addListener: () => {},
  removeListeners: () => {},
});
