import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { mo } from 'gettext-parser';

interface TextFormat {
  /** The first group captures the locale. */
  pathPattern: RegExp;
  parseMessages: (file: Buffer) => string[];
}

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function parseGettextCatalog(file: Buffer): string[] {
  return Object.values(mo.parse(file).translations)
    .flatMap(context => Object.values(context))
    .filter(({ msgid, msgstr }) => msgid !== '' && msgid !== msgstr[0])
    .map(({ msgstr }) => msgstr[0].replace(/[~_]/g, ''));
}

function parseMozillaLanguagePack(file: Buffer): string[] {
  const entries = unzipSync(file, {
    filter: ({ name }) => /\.(ftl|properties)$/.test(name),
  });
  return Object.values(entries).flatMap(entry =>
    findCaptures(strFromU8(entry), /^[^#=\n]+=(.+)$/gm),
  );
}

function parseMediaWikiMessages(file: Buffer): string[] {
  return Object.values(JSON.parse(file.toString())).filter(
    message => typeof message === 'string',
  );
}

function parseFishFilletsDialogs(file: Buffer): string[] {
  return findCaptures(file.toString(), /^dialogStr\("(.+)"\)/gm);
}

const TEXT_FORMATS: TextFormat[] = [
  {
    pathPattern: /([^/]+)\/LC_MESSAGES\/.+\.mo$/,
    parseMessages: parseGettextCatalog,
  },
  {
    pathPattern: /langpack-(.+)@.+\.xpi$/,
    parseMessages: parseMozillaLanguagePack,
  },
  {
    pathPattern: /share\/mediawiki\/.+\/i18n\/([^/]+)\.json$/,
    parseMessages: parseMediaWikiMessages,
  },
  {
    pathPattern: /dialogs_(\w+)\.lua$/,
    parseMessages: parseFishFilletsDialogs,
  },
];

/** Returns the messages of every translation file of `locales` below `directory`. */
export function readTranslatedText(
  directory: string,
  locales: readonly string[],
): string[] {
  const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .sort();
  return TEXT_FORMATS.flatMap(({ pathPattern, parseMessages }) =>
    paths
      .filter(path => locales.includes(pathPattern.exec(path)?.[1] ?? ''))
      .flatMap(path => parseMessages(readFileSync(path))),
  );
}
