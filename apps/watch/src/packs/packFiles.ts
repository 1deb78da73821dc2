import type { StorageServices } from '../../../../src/core/device/services';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import type { LanguagePack } from '../../../../src/core/packs/languagePack';
import { openPack } from '../../../../src/core/packs/openPack';
import { getPackFileName } from '../../../../src/core/packs/packCatalog';
import type { FileStorage } from '../../../../src/core/storage/fileStorage';

export const PACK_DIRECTORY = 'packs';

const STAGING_DIRECTORY = `${PACK_DIRECTORY}/staging`;
const MAX_PACK_SIZE_BYTES = 16_000_000;

export interface PackArchive {
  languageCode: LanguageCode;
  path: string;
  /** The expected digest of the archive, in hexadecimal. */
  sha256: string;
}

export function getInstalledPackPath(languageCode: LanguageCode): string {
  return `${PACK_DIRECTORY}/${getPackFileName(languageCode)}`;
}

/** Throws if the file is missing, damaged or a pack of another language. */
export function readPack(
  fileStorage: FileStorage,
  path: string,
  languageCode: LanguageCode,
): LanguagePack {
  const pack = openPack(fileStorage.readBytesSync(path));
  if (pack.languageCode !== languageCode) {
    throw new Error(
      `${path} has languageCode ${pack.languageCode}, expected ${languageCode}`,
    );
  }
  return pack;
}

async function verifyArchive(
  { fileStorage, archiver }: StorageServices,
  { languageCode, path, sha256 }: PackArchive,
): Promise<void> {
  const actualSha256 = await fileStorage.computeSha256(path);
  if (actualSha256 !== sha256) {
    throw new Error(`${path} has sha256 ${actualSha256}, expected ${sha256}`);
  }
  const fileName = getPackFileName(languageCode);
  const entries = await archiver.listEntries(path);
  if (entries.length !== 1 || entries[0].name !== fileName) {
    throw new Error(`${path} must contain only ${fileName}`);
  }
  if (entries[0].uncompressedSize > MAX_PACK_SIZE_BYTES) {
    throw new RangeError(`${fileName} exceeds ${MAX_PACK_SIZE_BYTES} bytes`);
  }
}

/** Verifies, unpacks and renames atomically. On failure an installed pack stays as it was. */
export async function installPackFile(
  services: StorageServices,
  archive: PackArchive,
): Promise<LanguagePack> {
  const { fileStorage, archiver } = services;
  const { languageCode } = archive;
  const stagedPath = `${STAGING_DIRECTORY}/${getPackFileName(languageCode)}`;
  await verifyArchive(services, archive);
  try {
    await archiver.extractArchive(archive.path, STAGING_DIRECTORY);
    const pack = readPack(fileStorage, stagedPath, languageCode);
    await fileStorage.moveFile(stagedPath, getInstalledPackPath(languageCode));
    return pack;
  } finally {
    await fileStorage.removePath(STAGING_DIRECTORY);
  }
}
