import { screen } from '@testing-library/react-native';
import { MAX_WORD_LIST_BYTES } from '../../../../../src/core/wordList/readWordListFile';
import {
  pressOnPhone,
  renderPhoneApp,
} from '../../../../../test/support/phoneApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function chooseFile(bytes: Uint8Array) {
  const { phone } = await renderPhoneApp();
  phone.filesToPick.push({ name: 'words.csv', bytes });
  await pressOnPhone('Words and aliases', 'Import', 'Choose a file');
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

test('renders only the first rows of a long list', async () => {
  const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);
  await chooseFile(Buffer.from(words.join('\n')));

  await pressOnPhone('Add to list');

  expect(screen.getAllByText(/^word\d/).length).toBeLessThan(50);
});

test.each([
  [/isn’t UTF-8 text\. Save it again/, Buffer.from('café', 'latin1')],
  [/up to 2 MB/, new Uint8Array(MAX_WORD_LIST_BYTES + 1)],
  [/quotation mark on line 2/, Buffer.from('tea\n"milk')],
])('refuses a file with the message %s', async (expectedMessage, bytes) => {
  await chooseFile(bytes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
