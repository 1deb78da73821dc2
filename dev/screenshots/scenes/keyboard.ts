import {
  dragAcrossKeys,
  getKey,
  getSuggestion,
  tapKeys,
} from '../../../e2e/support/keyboard';
import { pauseClock, tapElement } from '../../../e2e/support/pointer';
import type { Scene } from '../scene';

function createTypingScene(
  name: string,
  options: Scene['options'],
  keys: string | string[],
): Scene {
  return {
    name,
    device: 'watch',
    options,
    async run({ page, captureScreen }) {
      // Stopped timers keep a multi-tap cycle open for the screenshot.
      await pauseClock(page);
      for (const key of keys) {
        await getKey(page, key).click();
      }
      await captureScreen(name);
    },
  };
}

export const scenes: Scene[] = [
  createTypingScene('keyboard-empty', {}, ''),
  createTypingScene('keyboard-t9', { text: 'Sounds ' }, '4663'),
  createTypingScene(
    'keyboard-long-text',
    { text: 'See you at the main station ' },
    '866677',
  ),
  createTypingScene('keyboard-no-match', { text: 'Hi ' }, '946627'),
  createTypingScene('keyboard-alias', { data: 'sample', field: 'text' }, '669'),
  createTypingScene('keyboard-multi-tap', { data: 'sample', text: 'Un caf' }, [
    'mode',
    ...'3333',
  ]),
  createTypingScene('keyboard-caps-lock', { field: 'note' }, [
    'shift',
    ...'43556',
  ]),
  createTypingScene('keyboard-numeric', { field: 'date', text: '7:' }, '30'),
  createTypingScene('keyboard-email', { field: 'email', text: 'hello' }, ''),
  createTypingScene('keyboard-password', { field: 'password' }, '23456'),
  createTypingScene(
    'keyboard-no-language',
    { data: 'none', field: 'search' },
    '',
  ),
  {
    name: 'keyboard-selection',
    device: 'watch',
    options: { text: 'See you' },
    async run({ page, captureScreen }) {
      await page.getByRole('button', { name: 'Select all' }).click();
      await captureScreen('keyboard-selection');
    },
  },
  {
    name: 'keyboard-touch',
    device: 'watch',
    options: { text: 'Back ' },
    async run({ page, captureScreen }) {
      const releaseMouse = await dragAcrossKeys(page, '463');
      await captureScreen('keyboard-swipe');
      await releaseMouse();
      await captureScreen('keyboard-swipe-result');
      await tapElement(getSuggestion(page, 'home'));
      await tapKeys(page, [...'86329', 'space']);
      await getKey(page, '5').hover();
      await page.mouse.wheel(0, -600);
      await captureScreen('keyboard-cursor');
    },
  },
];
