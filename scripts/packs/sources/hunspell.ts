import { execFileSync } from 'node:child_process';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SpellChecker } from '../languageSources';
import type { SourceDirectories } from './sourceDirectories';

function getDictionaryPath(
  directories: SourceDirectories,
  name: string,
): string {
  return join(directories.npm, `dictionary-${name}`, 'index');
}

function toLines(words: readonly string[]): string {
  return words.map(word => `${word}\n`).join('');
}

function findMisspelledWords(
  words: readonly string[],
  dictionaryPath: string,
): string[] {
  if (words.length === 0) {
    return [];
  }
  return execFileSync('hunspell', ['-i', 'utf-8', '-d', dictionaryPath, '-L'], {
    input: toLines(words),
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    maxBuffer: Infinity,
    stdio: 'pipe',
  }).split('\n');
}

function readCachedWords(path: string): Set<string> {
  return new Set(
    existsSync(path) ? readFileSync(path, 'utf8').split('\n') : [],
  );
}

export function createSpellChecker(
  directories: SourceDirectories,
  names: readonly string[],
): SpellChecker {
  const dictionaryPaths = names.map(name =>
    getDictionaryPath(directories, name),
  );
  const validPath = join(directories.cache, `${names.join('+')}.valid`);
  const invalidPath = join(directories.cache, `${names.join('+')}.invalid`);
  const validWords = readCachedWords(validPath);
  const invalidWords = readCachedWords(invalidPath);

  return words => {
    const unchecked = words.filter(
      word => !validWords.has(word) && !invalidWords.has(word),
    );
    const misspelled = new Set(
      dictionaryPaths.reduce(findMisspelledWords, unchecked),
    );
    unchecked.forEach(word =>
      (misspelled.has(word) ? invalidWords : validWords).add(word),
    );
    appendFileSync(invalidPath, toLines([...misspelled]));
    appendFileSync(
      validPath,
      toLines(unchecked.filter(word => !misspelled.has(word))),
    );
    return new Set(words.filter(word => validWords.has(word)));
  };
}

export function readHeadwords(
  directories: SourceDirectories,
  name: string,
): string[] {
  const [, ...entries] = readFileSync(
    `${getDictionaryPath(directories, name)}.dic`,
    'utf8',
  )
    .trim()
    .split('\n');
  // Affix flags or fields such as "po:noun" may follow the word.
  return entries.map(entry => entry.split(/[/\t]| \w\w:/, 1)[0]);
}
