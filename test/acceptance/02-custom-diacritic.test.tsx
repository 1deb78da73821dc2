import { screen } from '@testing-library/react-native';
import {
  getSuggestions,
  renderKeyboard,
  tapDigits,
  tapKey,
} from '../support/keyboard';
import {
  createConfiguredWatch,
  pressControls,
  renderWatchApp,
  submitText,
} from '../support/watchApp';

jest.useFakeTimers();

async function openFrenchKey3() {
  const watch = await createConfiguredWatch({ languages: ['fr'] });
  await renderWatchApp(watch);
  await pressControls('Diacritics', /^Français/, /^Key 3/);
  return watch;
}

test('"é", added to key 3 for French, is in the cycle once, after the default letters', async () => {
  const watch = await openFrenchKey3();
  await pressControls('Other');
  tapDigits('3333');
  await submitText();
  expect(screen.getByRole('checkbox', { name: 'é' })).toBeChecked();

  const { getText } = await renderKeyboard({ watch });
  tapKey('mode');
  tapDigits('3333');

  expect(getText()).toBe('é');
  expect(getSuggestions()).toEqual([...'deféèêë']);
});

test('a character that French lacks follows the French letters of key 3', async () => {
  const watch = await openFrenchKey3();
  await pressControls('ę');

  const { getText } = await renderKeyboard({ watch });
  tapKey('mode');
  tapDigits('33333333');

  expect(getText()).toBe('ę');
  expect(getSuggestions()).toEqual([...'deféèêëę']);
});
