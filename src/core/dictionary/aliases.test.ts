import { MAX_ALIAS_COUNT, validateAlias } from './aliases';

function createAlias(trigger) {
  return { trigger, replacement: 'text', createdAt: 0 };
}

test.each([
  [{ trigger: ' ' }, 'emptyTrigger'],
  [{ trigger: 'a'.repeat(33) }, 'triggerTooLong'],
  [{ trigger: 'a b' }, 'triggerContainsWhitespace'],
  [{ trigger: 'XD' }, 'duplicateTrigger'],
  [{ replacement: '' }, 'emptyReplacement'],
  [{ replacement: 'a'.repeat(201) }, 'replacementTooLong'],
])('rejects %j with %s', (overrides, errorCode) => {
  const input = { trigger: 'omw', replacement: 'On my way!', ...overrides };

  expect(validateAlias(input, [createAlias('xd')])).toEqual({
    isValid: false,
    errorCode,
  });
});

test('measures the replacement in code points', () => {
  const result = validateAlias(
    { trigger: 'joy', replacement: '😂'.repeat(200) },
    [],
  );

  expect(result.isValid).toBe(true);
});

test('rejects an alias past the count limit', () => {
  const aliases = Array.from({ length: MAX_ALIAS_COUNT }, (_, index) =>
    createAlias(`a${index}`),
  );

  expect(validateAlias(createAlias('omw'), aliases).errorCode).toBe(
    'tooManyAliases',
  );
});
