import { tapDigits } from '../support/keyboard';
import {
  pressControl,
  renderOnlineKeyboard,
  requestTranslation,
} from '../support/onlineKeyboard';

jest.useFakeTimers();

test('Translate and Replace turn the composed "hello" into "hola"', async () => {
  const { getText } = await renderOnlineKeyboard({}, { translateTarget: 'es' });
  tapDigits('43556');
  expect(getText()).toBe('hello');

  await requestTranslation();
  await pressControl('Replace');

  expect(getText()).toBe('hola');
});
