import { act, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../../test/support/fakeTime';
import {
  openPanel,
  spellText,
  tapDigits,
  tapKey,
} from '../../../../test/support/keyboard';
import {
  pressAndWaitForReply,
  pressControl,
  renderOnlineKeyboard,
  requestTranslation,
  waitForReply,
} from '../../../../test/support/onlineKeyboard';

jest.useFakeTimers();

function renderWithText(initialText, field = {}) {
  return renderOnlineKeyboard(
    { initialText, field },
    { translateTarget: 'es' },
  );
}

test.each([
  ['Replace', 'hello ', 'hola '],
  ['Insert', 'hello', 'hello hola'],
  ['Replace', '"a" < b & $&\n👩🏽‍💻', '[es] "a" < b & $&\n👩🏽‍💻'],
])('%s turns %j into %j', async (label, initialText, expectedText) => {
  const { getText } = await renderWithText(initialText);
  await requestTranslation();

  await pressControl(label);

  expect(getText()).toBe(expectedText);
});

test('names the detected language', async () => {
  await renderWithText('hello');

  await requestTranslation();

  expect(screen.getByText('English → Spanish')).toBeOnTheScreen();
});

test('Backspace undoes Replace', async () => {
  const { getText } = await renderWithText('hello');
  await requestTranslation();
  await pressControl('Replace');

  tapKey('backspace');

  expect(getText()).toBe('hello');
});

describe('with a selection', () => {
  async function translateSelection() {
    const keyboard = await renderWithText('say hello now');
    await act(async () => keyboard.editor.setSelection({ start: 4, end: 9 }));
    await requestTranslation();
    return keyboard;
  }

  test('sends only the selected text', async () => {
    const { watch } = await translateSelection();

    expect(watch.onlineRequests).toEqual([
      { service: 'translation', text: 'hello', target: 'es' },
    ]);
  });

  test.each([
    ['Replace', 'say hola now'],
    ['Insert', 'say hello hola now'],
  ])('%s gives %j', async (label, expectedText) => {
    const { getText } = await translateSelection();

    await pressControl(label);

    expect(getText()).toBe(expectedText);
  });
});

test.each(['Replace', 'Insert'])(
  '%s edits nothing after the field has changed',
  async label => {
    const { editor, getText } = await renderWithText('hello');
    await openPanel(() => tapKey('translate'));
    await act(async () => editor.setText('goodbye'));
    await waitForReply();

    await pressControl(label);

    expect(screen.getByText('Your text has changed')).toBeOnTheScreen();
    expect(getText()).toBe('goodbye');
  },
);

test('a reply for an earlier field changes nothing', async () => {
  const { editor, getText } = await renderWithText('hello');
  await openPanel(() => tapKey('translate'));

  act(() => editor.focus());
  await waitForReply();

  expect(screen.queryByText('hola')).toBeNull();
  expect(getText()).toBe('hello');
});

test.each([
  ['noAnswer', 'No answer in time'],
  ['rejectedKey', 'API key rejected'],
  ['quota', 'Usage limit reached'],
  ['unsupportedLanguage', 'Language not supported'],
])(
  'the fault %s shows "%s" and keeps the text',
  async (fault, expectedMessage) => {
    const { watch, getText } = await renderWithText('hello');
    watch.conditions.serviceFault = fault;

    await requestTranslation();
    await advanceTime(10_000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getText()).toBe('hello');
  },
);

test.each([
  ['Type something first', ' '],
  ['The limit is 5,000 characters.', 'word '.repeat(1001)],
])('says "%s" without a request', async (expectedMessage, text) => {
  const { watch } = await renderWithText(text);

  await requestTranslation();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(watch.onlineRequests).toEqual([]);
});

test('typing makes no request and reads no network state', async () => {
  const { watch } = await renderWithText('');
  const isOnline = jest.spyOn(watch.services.connectivity, 'isOnline');

  tapDigits('435560');
  await advanceTime(20_000);

  expect(isOnline).not.toHaveBeenCalled();
  expect(watch.onlineRequests).toEqual([]);
});

test.each(['mic', 'translate'])('a password field has no %s key', async key => {
  await renderWithText('secret', { type: 'password' });

  expect(screen.queryByTestId(`key-${key}`)).toBeNull();
});

describe('target language', () => {
  async function searchForGerman(field = {}) {
    const keyboard = await renderOnlineKeyboard({
      initialText: 'hello',
      field,
    });
    await requestTranslation();
    await pressControl('Search');
    spellText('ger');
    await pressAndWaitForReply('German');
    return keyboard;
  }

  test('translates into a language found by search', async () => {
    await searchForGerman();

    expect(screen.getByText('hallo')).toBeOnTheScreen();
  });

  test('lists a recent target first', async () => {
    await searchForGerman();

    await pressControl('Change language, German');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('German');
  });

  test('records no recent target in a field that forbids learning', async () => {
    const { watch } = await searchForGerman({ allowsLearning: false });

    expect(watch.store.getState().recents.translateTargets).toEqual([]);
  });
});
