import {
  createTestKeyboard,
  typeScript,
} from '../../../test/support/testKeyboard';

describe('a password field', () => {
  const field = { type: 'password', capitalization: 'sentences' };

  test('gets no capital, alias or automatic space', async () => {
    expect(
      await typeScript('23 . 4 space .', { field, aliases: { ad: 'address' } }),
    ).toBe('ad.g .');
  });

  test('is masked in the preview', async () => {
    const keyboard = await createTestKeyboard({ field });

    keyboard.type('234');

    expect(keyboard.getSnapshot().preview).toMatchObject({
      textBefore: '••',
      composingText: '•',
    });
  });

  test('skips T9 mode', async () => {
    expect(await typeScript('#2#22', { field })).toBe('2b');
  });

  test('predicts no next word', async () => {
    const keyboard = await createTestKeyboard({ field, initialText: 'yes ' });

    expect(keyboard.getCandidates()).toEqual([]);
  });

  test('opens no online panel', async () => {
    const keyboard = await createTestKeyboard({ field });

    keyboard.type('mic translate');

    expect(keyboard.openedDestinations).toEqual([]);
  });
});

test.each(['email', 'uri'])(
  'a field of type %s gets no capital or automatic space',
  async type => {
    const field = { type, capitalization: 'sentences' };

    expect(await typeScript('93 select:we select:@ 46631 48', { field })).toBe(
      'we@good.it',
    );
  },
);

test.each([
  [{ type: 'number' }, ''],
  [{ type: 'number', allowsDecimal: true, allowsSign: true }, '.,-'],
  [{ type: 'numericPassword' }, ''],
  [{ type: 'phone' }, '+-*#(),;'],
  [{ type: 'date' }, '/-.:'],
])('the field %j offers the separators %j', async (field, separators) => {
  const keyboard = await createTestKeyboard({ field });

  expect(keyboard.getCandidates()).toEqual([...separators]);
});

test.each(['number', 'numericPassword', 'phone', 'date'])(
  'a %s field starts in 123 mode',
  async type => {
    const keyboard = await createTestKeyboard({ field: { type } });

    expect(keyboard.getSnapshot().mode).toBe('numeric');
  },
);

test('a forced mode does not carry over to the next field', async () => {
  const keyboard = await createTestKeyboard({ field: { type: 'number' } });

  keyboard.editor.focus({ type: 'text' });

  expect(keyboard.getSnapshot().mode).toBe('t9');
});

test('literal entry is multi-tap without aliases or automatic spaces', async () => {
  expect(
    await typeScript('2314', {
      literalEntry: true,
      aliases: { ad: 'address' },
    }),
  ).toBe('ad.g');
});

test.each(['email', 'uri'])(
  'offers a capitalised word in lower case in a field of type %s',
  async type => {
    const keyboard = await createTestKeyboard({
      languages: ['de'],
      field: { type },
    });

    keyboard.type('37736');

    expect(keyboard.getCandidates()).toEqual(['essen']);
  },
);
