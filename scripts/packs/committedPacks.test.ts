import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import catalog from '../../assets/packs/catalog.json';
import { LANGUAGE_CODES } from '../../src/core/languages/languageCodes';

const PACK_DIRECTORY = join(__dirname, '../../assets/packs');

test.each(LANGUAGE_CODES)(
  'the catalog describes the committed %s archive',
  code => {
    const archive = readFileSync(join(PACK_DIRECTORY, `${code}.zip`));

    expect(catalog[code]).toMatchObject({
      archiveSize: archive.length,
      sha256: createHash('sha256').update(archive).digest('hex'),
    });
  },
);

test('all archives together take at most 22 MB', () => {
  const totalBytes = Object.values(catalog).reduce(
    (sum, entry) => sum + entry.archiveSize,
    0,
  );

  expect(totalBytes).toBeLessThanOrEqual(22_000_000);
});
