import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { encodePack } from '../../src/core/packs/encodePack';
import { writePack } from './writePack';

const CONTENTS = {
  languageCode: 'en',
  packVersion: 3,
  words: [{ text: 'good', zipf: 6, isOffensive: false }],
  bigrams: [],
};

let outputDirectory;

function readOutput(fileName) {
  return readFileSync(join(outputDirectory, fileName));
}

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'packs-'));
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(outputDirectory, { recursive: true });
});

test('writes an archive whose only entry is the encoded pack', () => {
  writePack(CONTENTS, 'MIT', outputDirectory);

  expect(unzipSync(readOutput('en.zip'))).toEqual({
    'en.pack': encodePack(CONTENTS),
  });
});

test('describes the archive in the catalog', () => {
  writePack(CONTENTS, 'MIT', outputDirectory);

  const archive = readOutput('en.zip');
  expect(JSON.parse(readOutput('catalog.json'))).toEqual({
    en: {
      packVersion: 3,
      wordCount: 1,
      archiveSize: archive.length,
      sha256: createHash('sha256').update(archive).digest('hex'),
      license: 'MIT',
    },
  });
});

test('keeps the catalog entries of other languages, in alphabetical order', () => {
  writePack(CONTENTS, 'MIT', outputDirectory);

  writePack({ ...CONTENTS, languageCode: 'de' }, 'MIT', outputDirectory);

  expect(Object.keys(JSON.parse(readOutput('catalog.json')))).toEqual([
    'de',
    'en',
  ]);
});

test('writes the same archive on another day', () => {
  const firstEntry = writePack(CONTENTS, 'MIT', outputDirectory);
  jest.useFakeTimers({ now: new Date(2040, 5, 1) });

  const secondEntry = writePack(CONTENTS, 'MIT', outputDirectory);

  expect(secondEntry.sha256).toBe(firstEntry.sha256);
});
