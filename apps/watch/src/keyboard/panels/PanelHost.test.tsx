import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getSuggestions,
  longPressKey,
  openPanel,
  renderKeyboard,
  spellText,
  tapDigits,
  tapKey,
} from '../../../../../test/support/keyboard';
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

  test('an error keeps what was typed', async () => {
    await openAddWord();
    spellText('a b');

    tapKey('action');
    expect(screen.getByText(/can’t contain spaces/)).toBeOnTheScreen();
    pressButton('Back');

    expect(screen.getByTestId('keyboard-preview')).toHaveTextContent('a b');
  });

  test('discarding it leaves the field as it was', async () => {
    const { getText } = await openAddWord();
    const originalText = getText();
    spellText('zy');

    pressButton('Back');
    pressButton('Discard');

    expect(getText()).toBe(originalText);
    expect(screen.getByText('Add word…')).toBeOnTheScreen();
  });
});
