import { screen } from '@testing-library/react-native';
import { MAX_WORD_LIST_BYTES } from '../../../../../src/core/wordList/readWordListFile';
import {
  pressOnPhone,
  renderPhoneApp,
} from '../../../../../test/support/phoneApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createFile(lineCount: number, formatLine: (index: number) => string) {
  const lines = Array.from({ length: lineCount }, (_, index) =>
    formatLine(index),
  );
  return Buffer.from(lines.join('\n'));
}

async function chooseFile(bytes: Uint8Array) {
  const { phone } = await renderPhoneApp();
  phone.filesToPick.push({ name: 'words.csv', bytes });
  await pressOnPhone('Words and aliases', 'Import', 'Choose a file');
  return phone;
}

test('names a skipped line and its reason', async () => {
  await chooseFile(Buffer.from('parkrun\n\nice cream'));

  expect(screen.getByText('Line 3: ice cream')).toBeOnTheScreen();
  expect(screen.getByText(/can’t contain spaces/)).toBeOnTheScreen();
});

test.each([
  ['Words', 'Words · 2'],
  ['Aliases', 'Aliases · 1'],
])(
  'adds two columns as %s when the user chooses so',
  async (mode, expectedLabel) => {
    await chooseFile(Buffer.from('tea,coffee'));

    await pressOnPhone(mode, 'Add to list');

    expect(screen.getByRole('tab', { name: expectedLabel })).toBeSelected();
  },
);

test('offers another file if one has nothing to add', async () => {
  const phone = await chooseFile(Buffer.from('ice cream'));
  phone.filesToPick.push({ name: 'other.csv', bytes: Buffer.from('tea') });

  await pressOnPhone('Choose a file');

  expect(screen.getByText('other.csv')).toBeOnTheScreen();
});

test('renders only the first rows of a long list', async () => {
  await chooseFile(createFile(2000, index => `word${index}`));

  await pressOnPhone('Add to list');

  expect(screen.getAllByText(/^word\d/).length).toBeLessThan(50);
});

test.each([
  [/isn’t UTF-8 text\. Save it again/, Buffer.from('café', 'latin1')],
  [/up to 2 MB/, new Uint8Array(MAX_WORD_LIST_BYTES + 1)],
  [/up to 20,000 words/, Buffer.from('a\n'.repeat(100_000))],
  [/up to 100,000 lines/, Buffer.from(`${'\n'.repeat(100_000)}tea`)],
  [/up to 2,000 aliases/, createFile(2001, index => `a${index},text`)],
  [/quotation mark on line 2/, Buffer.from('tea\n"milk')],
])('refuses a file with the message %s', async (expectedMessage, bytes) => {
  await chooseFile(bytes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
