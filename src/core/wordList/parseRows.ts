import Papa from 'papaparse';
import { WordListError } from './wordListError';

export interface Row {
  /** 1-based. A row with a quoted line break has the number of its first line. */
  lineNumber: number;
  /** Trimmed. At least one is not empty. */
  cells: string[];
}

/** Exceeds the word and alias limits together, to allow for headings and invalid entries. */
export const MAX_FILE_ENTRY_COUNT = 25_000;
/** Bounds the time spent on blank lines, which are not entries. */
export const MAX_LINE_COUNT = 100_000;
export const DELIMITER_PATTERN = /[\t;,|]/;

const DEFAULT_DELIMITER = ',';
const DELIMITER_SAMPLE_LINE_COUNT = 2 * MAX_FILE_ENTRY_COUNT;
const WORD_SPACE_COUNT_PATTERN = /^[^\s;,|]+ \d+$/;
/** Soft hyphens, zero-width spaces and direction marks, which come with text copied from the web. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;
/** Papa Parse scans the rest of its chunk after each quoted row, so one large chunk takes quadratic time. */
const LINES_PER_CHUNK = 4000;

/** Returns the delimiter that comes first in most lines, because a replacement can contain the others. */
function detectDelimiter(text: string): string {
  const lines = text
    .split('\n', DELIMITER_SAMPLE_LINE_COUNT)
    .map(line => line.trim())
    .filter(Boolean);
  if (
    lines.filter(line => WORD_SPACE_COUNT_PATTERN.test(line)).length >
    lines.length / 2
  ) {
    return ' ';
  }
  const lineCounts = new Map<string, number>();
  for (const line of lines) {
    const delimiter = DELIMITER_PATTERN.exec(line)?.[0];
    if (delimiter) {
      lineCounts.set(delimiter, (lineCounts.get(delimiter) ?? 0) + 1);
    }
  }
  const [mostCommonEntry] = [...lineCounts].sort(
    ([, firstCount], [, secondCount]) => secondCount - firstCount,
  );
  return mostCommonEntry?.[0] ?? DEFAULT_DELIMITER;
}

/** Papa Parse reads a quote as text if a space precedes it, as in the hand-typed `sig, "Bye, Ana"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const linePattern = new RegExp(
    `^([^"\n${delimiter}]*[${delimiter}]) +(".*")$`,
    'gm',
  );
  return text.replace(linePattern, '$1$2');
}

function checkEntryCount(entryCount: number): void {
  if (entryCount > MAX_FILE_ENTRY_COUNT) {
    throw new WordListError(
      'tooManyWords',
      `entryCount ${entryCount} exceeds ${MAX_FILE_ENTRY_COUNT}`,
    );
  }
}

function checkLineNumber(lineNumber: number): void {
  if (lineNumber > MAX_LINE_COUNT) {
    throw new WordListError(
      'tooManyLines',
      `lineNumber ${lineNumber} exceeds ${MAX_LINE_COUNT}`,
    );
  }
}

/** Splits plain or CSV text into its non-blank rows. Throws a `WordListError` if the file is refused. */
export function parseRows(fileText: string): Row[] {
  const text = fileText
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trimEnd();
  const delimiter = detectDelimiter(text);
  const meanLineLength = Math.ceil(text.length / text.split('\n').length);
  const rows: Row[] = [];
  let lineNumber = 1;
  const config = {
    delimiter,
    chunkSize: LINES_PER_CHUNK * meanLineLength,
    step: ({ data, errors }: Papa.ParseStepResult<string[]>) => {
      if (errors.length > 0) {
        throw new WordListError(
          'unbalancedQuote',
          `line ${lineNumber} has an unbalanced quote`,
          lineNumber,
        );
      }
      checkLineNumber(lineNumber);
      // A list can have one entry per row, or all entries in one row.
      checkEntryCount(Math.max(rows.length, data.length));
      const cells = data.map(cell => cell.trim());
      if (cells.some(Boolean)) {
        rows.push({ lineNumber, cells });
      }
      lineNumber += data.join('').split('\n').length;
    },
  };
  Papa.parse(removeSpacesBeforeQuotes(text, delimiter), config);
  return rows;
}

export function listFilledCells(row: Row): string[] {
  return row.cells.filter(Boolean);
}

/** Matches counts and ranks in any notation, such as "1,234", "1 234" and "0.5%". */
export function isNumericCell(cell: string): boolean {
  return /^\d[\d\s.,'’%]*$/.test(cell);
}
