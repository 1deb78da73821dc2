import { screen } from '@testing-library/react-native';
import {
  openVoicePanel,
  renderOnlineKeyboard,
} from '../support/onlineKeyboard';

jest.useFakeTimers();

async function openVoiceOffline() {
  const keyboard = await renderOnlineKeyboard({ initialText: 'See you' });
  keyboard.watch.conditions.isOnline = false;
  await openVoicePanel();
  return keyboard;
}

test('Voice shows the offline message and changes no text', async () => {
  const { getText } = await openVoiceOffline();

  expect(screen.getByText('Voice input needs a connection')).toBeOnTheScreen();
  expect(getText()).toBe('See you');
});

test('Voice neither records nor makes a request while offline', async () => {
  const { watch } = await openVoiceOffline();

  expect(watch.isRecording()).toBe(false);
  expect(watch.onlineRequests).toEqual([]);
});
