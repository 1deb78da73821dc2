import { saveAlias } from '../../apps/watch/src/store/dictionaryThunks';
import {
  renderKeyboard,
  spellText,
  tapDigits,
  tapKey,
  tapSuggestion,
} from '../support/keyboard';
import { createTestWatch } from '../support/testWatch';

jest.useFakeTimers();

async function renderKeyboardWithAlias() {
  const watch = await createTestWatch({ languages: ['en'] });
  watch.store.dispatch(saveAlias({ trigger: 'xd', replacement: 'xD' }));
  return renderKeyboard({ watch });
}

test('committing "xd" in T9 mode inserts "xD"', async () => {
  const { getText } = await renderKeyboardWithAlias();

  tapDigits('93');
  tapSuggestion('xd, alias');

  expect(getText()).toBe('xD');
});

test('committing "xd" in multi-tap mode inserts "xD"', async () => {
  const { getText } = await renderKeyboardWithAlias();
  tapKey('mode');

  spellText('xd ');

  expect(getText()).toBe('xD ');
});
