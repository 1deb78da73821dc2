import { MAX_ALIAS_COUNT } from '../dictionary/aliases';
import { MAX_USER_WORD_COUNT } from '../dictionary/userWords';
import { importRows, type ImportOptions } from './importRows';
import { MAX_FILE_ENTRY_COUNT, parseRows } from './parseRows';
import { findColumnAmbiguity } from './rowEntries';

function runImport(text: string, options: Partial<ImportOptions> = {}) {
  const rows = parseRows(text);
  return importRows(rows, {
    target: 'personal',
    columnMode: findColumnAmbiguity(rows)?.suggestedMode ?? 'aliases',
    existingList: { words: [], aliases: [] },
    importedAt: 0,
    ...options,
  });
}

function importText(text: string, options?: Partial<ImportOptions>) {
  const { wordList, ...result } = runImport(text, options).value;
  return {
    ...result,
    words: wordList.words.map(word => word.text),
    aliases: wordList.aliases.map(alias => [alias.trigger, alias.replacement]),
  };
}

function createLines(lineCount: number, formatLine: (index: number) => string) {
  return Array.from({ length: lineCount }, (_, index) =>
    formatLine(index),
  ).join('\n');
}

test.each([
  ['CRLF', 'café\r\nżółć\r\n'],
  ['CR', 'café\rżółć'],
  ['blank lines and padding', '\n  café \n\n\u00A0\nżółć\n\n'],
  ['decomposed accents', 'café\nżółć'.normalize('NFD')],
  ['zero-width spaces', 'caf\u200Bé\nżółć\u200B'],
  ['quotes', '"café"\n"żółć"'],
  ['trailing delimiters', 'café;;\n;;\nżółć;;'],
  ['a header', 'Word\ncafé\nżółć'],
  ['a title and a header', 'My list, May\n\nWords\ncafé\nżółć'],
  ['a Polish header', 'Słowo;Liczba\ncafé;3\nżółć;1'],
  ['named columns in any order', 'Export\nid,note,word\n1,drink,café\n2,,żółć'],
  ['frequencies after commas', 'café,"1,200"\nżółć,3'],
  ['frequencies after semicolons', 'café;0,5\nżółć;3'],
  ['frequencies after tabs', 'café\t12\nżółć\t3'],
  ['frequencies after spaces', 'café 12\nżółć 3'],
  ['ranks', '1,café\n2,żółć'],
])('reads words from a file with %s', (_, text) => {
  expect(importText(text)).toMatchObject({
    words: ['café', 'żółć'],
    aliases: [],
  });
});

test.each([
  ['quotes', 'sig,"Bye, Ana"'],
  ['a space before the quotes', 'sig, "Bye, Ana"'],
  ['semicolons', 'sig;Bye, Ana'],
  ['tabs', 'sig\tBye, Ana'],
  ['a German header', 'Kürzel;Ersetzung\nsig;Bye, Ana'],
  ['named columns in any order', 'phrase;note;shortcut\nBye, Ana;mail;sig'],
])('reads aliases from a file with %s', (_, text) => {
  expect(importText(text)).toMatchObject({
    words: [],
    aliases: [['sig', 'Bye, Ana']],
  });
});

test('reads words and aliases from one file', () => {
  expect(importText('parkrun\nomw, On my way!')).toMatchObject({
    words: ['parkrun'],
    aliases: [['omw', 'On my way!']],
  });
});

test('keeps "word" below the first entry as a word', () => {
  expect(importText('parkrun\nword\nhangry').words).toEqual([
    'parkrun',
    'word',
    'hangry',
  ]);
});

test('keeps "word" in a list on one line as a word', () => {
  expect(importText('tea, word, milk').words).toEqual(['tea', 'word', 'milk']);
});

test('reports that a frequency column was ignored', () => {
  expect(importText('word,count\ncafé,12').hasIgnoredCells).toBe(true);
});

test.each([
  ['tea,coffee', 'aliases'],
  ['tel,5550100', 'words'],
  ['tea,coffee,milk', 'words'],
])('reports %j as ambiguous and suggests %s', (text, suggestedMode) => {
  expect(findColumnAmbiguity(parseRows(text))).toMatchObject({ suggestedMode });
});

test('reports no ambiguity below a header', () => {
  expect(
    findColumnAmbiguity(parseRows('shortcut,replacement\ntel,5550100')),
  ).toBeNull();
});

test.each([
  ['tea,coffee', 'words', { words: ['tea', 'coffee'], aliases: [] }],
  ['tel,5550100', 'aliases', { words: [], aliases: [['tel', '5550100']] }],
] as const)('reads %j in the chosen mode %s', (text, columnMode, expected) => {
  expect(importText(text, { columnMode })).toMatchObject(expected);
});

test.each([
  ['heading', 1, 'word\ntea'],
  ['wordContainsWhitespace', 3, 'tea\n\nice cream'],
  ['wordTooLong', 1, 'a'.repeat(49)],
  ['wordHasNoLetterKey', 3, 'addr,"Main St\nTown"\n???'],
  ['duplicateWord', 2, 'tea\ntea'],
  ['duplicateTrigger', 2, 'xd,xD\nXD,laugh'],
  ['emptyReplacement', 2, 'shortcut,replacement\nxd,'],
  ['tooManyColumns', 2, 'xd,xD\nsig,Bye, Ana'],
  ['tooManyColumns', 2, 'shortcut,replacement\nsig,Bye, Ana'],
  ['mixedDelimiters', 3, 'xd,xD\nty,thanks\nnp;fine'],
])('skips with %s on line %i', (reason, lineNumber, text) => {
  expect(importText(text).skippedLines.at(-1)).toMatchObject({
    reason,
    lineNumber,
  });
});

test('skips a word that is already in the list', () => {
  const existingList = {
    words: [{ text: 'tea', target: 'personal' as const }],
    aliases: [],
  };

  expect(importText('tea\nmilk', { existingList }).words).toEqual(['milk']);
});

describe.each([
  ['tooManyWords', MAX_USER_WORD_COUNT, index => `"word${index}"`],
  ['tooManyAliases', MAX_ALIAS_COUNT, index => `a${index},"text, ${index}"`],
])('%s', (errorCode, limit, formatLine) => {
  test('does not apply to a duplicate at the limit', () => {
    const text = `${createLines(limit, formatLine)}\n${formatLine(0)}`;

    expect(importText(text).skippedLines).toMatchObject([
      { lineNumber: limit + 1 },
    ]);
  });

  test('refuses a list with one entry past the limit', () => {
    const text = createLines(limit + 1, formatLine);

    expect(runImport(text)).toEqual({ isValid: false, errorCode });
  });
});

test('refuses a list with more skipped entries than a file may hold', () => {
  const text = createLines(MAX_FILE_ENTRY_COUNT / 2, () => 'tea,tea,tea');

  expect(runImport(text)).toEqual({
    isValid: false,
    errorCode: 'tooManyWords',
  });
});
