import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTimeSync } from '../../../../test/support/fakeTime';
import {
  openPanel,
  renderKeyboard,
  spellText,
  tapKey,
} from '../../../../test/support/keyboard';
import { preferencesChanged } from '../store/preferencesSlice';
import { emojiUsed } from '../store/recentsSlice';

jest.useFakeTimers();

async function openEmojiPanel({ actions = [], ...keyboardOptions } = {}) {
  const keyboard = await renderKeyboard({ languages: [], ...keyboardOptions });
  await act(async () => actions.forEach(keyboard.watch.store.dispatch));
  await openPanel(() => tapKey('emoji'));
  return keyboard;
}

function pressElement(testId) {
  fireEvent.press(screen.getByTestId(testId));
}

test('inserts several emojis without closing', async () => {
  const { getText } = await openEmojiPanel();

  pressElement('emoji-😀');
  pressElement('emoji-😁');

  expect(getText()).toBe('😀😁');
});

test('shows the text of the field after an edit', async () => {
  await openEmojiPanel({ initialText: 'Hi ' });

  pressElement('emoji-😀');

  expect(screen.getByTestId('keyboard-preview')).toHaveTextContent('Hi 😀');
});

test('renders only the rows near the viewport', async () => {
  await openEmojiPanel();

  expect(screen.getAllByTestId(/^emoji-/).length).toBeLessThan(100);
});

test('Backspace deletes a whole emoji', async () => {
  const { getText } = await openEmojiPanel({ initialText: 'Hi 👨‍👩‍👧' });

  pressElement('emoji-backspace');

  expect(getText()).toBe('Hi ');
});

test('Backspace repeats until it is released', async () => {
  const { getText } = await openEmojiPanel({ initialText: '🍕🍕🍕🍕🍕' });

  fireEvent(screen.getByTestId('emoji-backspace'), 'longPress');
  advanceTimeSync(300);
  fireEvent(screen.getByTestId('emoji-backspace'), 'pressOut');
  advanceTimeSync(1000);

  expect(getText()).toBe('🍕🍕');
});

test('a long press offers skin tones', async () => {
  const { getText } = await openEmojiPanel({ actions: [emojiUsed('👍')] });

  fireEvent(screen.getByLabelText('thumbs up'), 'longPress');
  fireEvent.press(screen.getByLabelText('thumbs up, skin tone 3 of 5'));

  expect(getText()).toBe('👍🏽');
});

test('recents keep their order while the panel is open', async () => {
  await openEmojiPanel({ actions: [emojiUsed('🍕'), emojiUsed('👍')] });

  pressElement('emoji-🍕');

  expect(screen.getByTestId('emoji-recents')).toHaveTextContent('👍🍕');
});

test.each([{ type: 'password' }, { allowsLearning: false }])(
  'records no recents in the field %j',
  async field => {
    const { watch, getText } = await openEmojiPanel({ field });

    pressElement('emoji-😀');

    expect(getText()).toBe('😀');
    expect(watch.store.getState().recents.emojis).toEqual([]);
  },
);

test('searches in the interface language', async () => {
  await openEmojiPanel({ actions: [preferencesChanged({ uiLanguage: 'de' })] });

  pressElement('emoji-search');
  spellText('kase');

  expect(screen.getByTestId('emoji-🧀')).toBeOnTheScreen();
});

test('the action key shows the results in a grid', async () => {
  const { getText } = await openEmojiPanel();
  pressElement('emoji-search');
  spellText('cat');

  tapKey('action');
  pressElement('emoji-😻');

  expect(getText()).toBe('😻');
});

test('says so when a search finds nothing', async () => {
  await openEmojiPanel();

  pressElement('emoji-search');
  spellText('jjj');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('offers Retry when the data cannot be read', async () => {
  const { watch } = await renderKeyboard({ languages: [] });
  jest
    .spyOn(watch.services.fileStorage, 'readAssetText')
    .mockRejectedValueOnce(new Error('read failed'));
  await openPanel(() => tapKey('emoji'));

  await act(async () => fireEvent.press(screen.getByText('Retry')));

  expect(screen.getByTestId('emoji-😀')).toBeOnTheScreen();
});

test('reads its data when it first opens, and only then', async () => {
  const { watch } = await renderKeyboard({ languages: [] });
  const readAssetText = jest.spyOn(watch.services.fileStorage, 'readAssetText');

  await openPanel(() => tapKey('emoji'));
  pressElement('panel-back');
  await openPanel(() => tapKey('emoji'));

  expect(readAssetText.mock.calls).toEqual([
    ['emoji/catalog.json'],
    ['emoji/keywords/en.json'],
  ]);
});
