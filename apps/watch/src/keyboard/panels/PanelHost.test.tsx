import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTimeSync } from '../../../../../test/support/fakeTime';
import {
  getSuggestions,
  longPressKey,
  openPanel,
  renderKeyboard,
  spellText,
  tapDigits,
  tapKey,
} from '../../../../../test/support/keyboard';
import { createTestWatch } from '../../../../../test/support/testWatch';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../components/Confirmation';
import { selectUserWords } from '../../store/selectors';
import { SYMBOL_GROUPS } from './symbolGroups';

jest.useFakeTimers();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('a panel does not carry over to the next field', async () => {
  const { editor } = await renderKeyboard();
  await openPanel(() => tapKey('star'));

  act(() => editor.blur());
  act(() => editor.focus());

  expect(screen.getByTestId('keyboard')).toBeOnTheScreen();
});

describe('symbols', () => {
  test('include every ASCII mark', () => {
    const asciiMarks = String.fromCharCode(...Array(127).keys()).match(
      /[!-/:-@[-`{-~]/g,
    );

    expect(SYMBOL_GROUPS.flatMap(({ symbols }) => [...symbols])).toEqual(
      expect.arrayContaining(asciiMarks),
    );
  });

  test('typing continues after a symbol is inserted', async () => {
    const { getText } = await renderKeyboard();
    await openPanel(() => longPressKey('star'));

    pressButton('@');
    tapDigits('4663');

    expect(getText()).toBe('@good');
  });

  test('Back returns to the keys', async () => {
    await renderKeyboard();
    await openPanel(() => tapKey('star'));

    pressButton('Back');

    expect(screen.getByTestId('keyboard')).toBeOnTheScreen();
  });
});

describe('hiding a candidate', () => {
  test.each([
    ['Hide', false],
    ['Cancel', true],
  ])(
    'after %s, whether the strip has the word is %s',
    async (answer, isOffered) => {
      await renderKeyboard();
      tapDigits('4663');
      await openPanel(() =>
        fireEvent(screen.getByLabelText('gone'), 'longPress'),
      );
      advanceTimeSync(DOUBLE_TAP_TIMEOUT_MS);

      pressButton(answer);

      expect(getSuggestions()).toContain('good');
      expect(getSuggestions().includes('gone')).toBe(isOffered);
    },
  );
});

describe('adding a word', () => {
  async function openAddWord() {
    const keyboard = await renderKeyboard({ initialText: 'Hi ' });
    tapDigits('9979');
    await openPanel(() => pressButton('Add word…'));
    return keyboard;
  }

  test('replaces the pending word', async () => {
    const { getText } = await openAddWord();

    spellText('zyqx');
    tapKey('action');
    pressButton('Personal');

    expect(getText()).toBe('Hi zyqx');
  });

  test.each([
    ['Personal', 'personal'],
    ['English', 'en'],
  ])('saves it to %s', async (targetName, source) => {
    const { watch } = await openAddWord();

    spellText('zyqx');
    tapKey('action');
    pressButton(targetName);

    expect(selectUserWords(watch.store.getState())).toMatchObject([
      { text: 'zyqx', source },
    ]);
  });

  test('rejects a word with a space', async () => {
    await openAddWord();
    spellText('a b');

    tapKey('action');

    expect(screen.getByText(/can’t contain spaces/)).toBeOnTheScreen();
  });

  test('an error keeps what was typed', async () => {
    await openAddWord();
    spellText('a b');
    tapKey('action');

    pressButton('Back');

    expect(screen.getByTestId('keyboard-preview')).toHaveTextContent('a b');
  });

  test('discarding it leaves the field as it was', async () => {
    const { getText } = await openAddWord();
    const originalText = getText();
    spellText('zy');

    pressButton('Back');
    advanceTimeSync(DOUBLE_TAP_TIMEOUT_MS);
    pressButton('Discard');

    expect(getText()).toBe(originalText);
    expect(screen.getByText('Add word…')).toBeOnTheScreen();
  });
});

describe('installing a language', () => {
  async function openPackList(watchOptions = {}) {
    const watch = await createTestWatch(watchOptions);
    const keyboard = await renderKeyboard({ watch });
    await openPanel(() =>
      fireEvent.press(screen.getByTestId('chip-installLanguage')),
    );
    return keyboard;
  }

  test('returns to the keys, which then predict', async () => {
    const { getText } = await openPackList();

    await act(async () => pressButton(/^English/));
    tapDigits('4663');

    expect(getText()).toBe('good');
  });

  test('lists the interface language and English first', async () => {
    await openPackList({ languageTags: ['pl-PL'] });

    const [firstRow, secondRow] = screen.getAllByLabelText(/B$/);

    expect(firstRow).toHaveAccessibleName(/^Polski/);
    expect(secondRow).toHaveAccessibleName(/^English/);
  });

  test('completes a failed install on Retry', async () => {
    const { watch } = await openPackList();
    watch.conditions.isStorageFull = true;
    await act(async () => pressButton(/^English/));
    watch.conditions.isStorageFull = false;

    await act(async () => pressButton('Retry'));

    expect(screen.getByTestId('key-mode')).toHaveTextContent('T9');
  });
});
