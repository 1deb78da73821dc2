import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { SourceDirectories } from './sourceDirectories';

const WORD_LISTS = {
  words: ['model.lstm-unicharset', 'model.lstm-word-dawg'],
  legacyWords: ['model.unicharset', 'model.word-dawg'],
  bigrams: ['model.unicharset', 'model.bigram-dawg'],
};

/** Debian's models have no bigrams, so they serve only where npm has no model. */
function readModel(directories: SourceDirectories, name: string): Buffer {
  const npmPath = join(
    directories.npm,
    `@tesseract.js-data/${name}/4.0.0/${name}.traineddata.gz`,
  );
  return existsSync(npmPath)
    ? gunzipSync(readFileSync(npmPath))
    : readFileSync(
        join(
          directories.debian,
          `usr/share/tesseract-ocr/5/tessdata/${name}.traineddata`,
        ),
      );
}

function unpackModel(model: Buffer, outputDirectory: string): void {
  const cwd = mkdtempSync(outputDirectory);
  writeFileSync(join(cwd, 'model.traineddata'), model);
  execFileSync('combine_tessdata', ['-u', 'model.traineddata', 'model.'], {
    cwd,
    stdio: 'pipe',
  });
  for (const [listName, [alphabetFile, graphFile]] of Object.entries(
    WORD_LISTS,
  )) {
    if (existsSync(join(cwd, graphFile))) {
      execFileSync('dawg2wordlist', [alphabetFile, graphFile, listName], {
        cwd,
        stdio: 'pipe',
      });
    }
  }
  renameSync(cwd, outputDirectory);
}

/** Returns one entry a line, or an empty string if the model has no such list. */
export function readTesseractList(
  directories: SourceDirectories,
  name: string,
  listName: keyof typeof WORD_LISTS,
): string {
  const modelDirectory = join(directories.cache, `tesseract-${name}`);
  if (!existsSync(modelDirectory)) {
    unpackModel(readModel(directories, name), modelDirectory);
  }
  const path = join(modelDirectory, listName);
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}
