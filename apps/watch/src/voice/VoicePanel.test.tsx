import { act, screen } from '@testing-library/react-native';
import { SAMPLE_TRANSCRIPT } from '../../../../dev/fakes/fakeOnlineServices';
import { advanceTime } from '../../../../test/support/fakeTime';
import { renderKeyboard } from '../../../../test/support/keyboard';
import {
  dictateText,
  openVoicePanel,
  pressAndWaitForReply,
  pressControl,
  renderOnlineKeyboard,
} from '../../../../test/support/onlineKeyboard';

jest.useFakeTimers();

test('Insert adds the transcript to the text', async () => {
  const { getText } = await renderOnlineKeyboard({ initialText: 'Sorry,' });
  await dictateText();

  await pressControl('Insert');

  expect(getText()).toBe(`Sorry, ${SAMPLE_TRANSCRIPT}`);
});

test('shows the transcript without a tap once the speaker is silent', async () => {
  await renderOnlineKeyboard();
  await openVoicePanel();

  await advanceTime(5000);

  expect(screen.getByText(SAMPLE_TRANSCRIPT)).toBeOnTheScreen();
});

test('Say more appends a second recording', async () => {
  await renderOnlineKeyboard();
  await dictateText();

  await pressControl('Say more');
  await pressAndWaitForReply('Tap to finish');

  expect(
    screen.getByText(`${SAMPLE_TRANSCRIPT} ${SAMPLE_TRANSCRIPT}`),
  ).toBeOnTheScreen();
});

test('Back asks before it discards a transcript', async () => {
  await renderOnlineKeyboard();
  await dictateText();

  await pressControl('Back');

  expect(screen.getByText('Discard what you said?')).toBeOnTheScreen();
});

test('hiding the keyboard closes the microphone and sends nothing', async () => {
  const { watch, editor } = await renderOnlineKeyboard();
  await openVoicePanel();
  expect(watch.isRecording()).toBe(true);

  act(() => editor.blur());

  expect(watch.isRecording()).toBe(false);
  await advanceTime(20_000);
  expect(watch.onlineRequests).toEqual([]);
});

test('Retry after a timeout resends the same audio', async () => {
  const { watch } = await renderOnlineKeyboard();
  watch.conditions.serviceFault = 'noAnswer';
  await dictateText();
  await advanceTime(10_000);
  watch.conditions.serviceFault = 'none';

  await pressAndWaitForReply('Retry');

  const [firstRequest] = watch.onlineRequests;
  expect(watch.onlineRequests).toEqual([firstRequest, firstRequest]);
  expect(screen.getByText(SAMPLE_TRANSCRIPT)).toBeOnTheScreen();
});

test('Retry after no speech records again', async () => {
  const { watch } = await renderOnlineKeyboard();
  watch.conditions.serviceFault = 'emptyReply';
  await dictateText();
  expect(screen.getByText('No speech heard')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(watch.isRecording()).toBe(true);
});

test('reports a busy microphone', async () => {
  const { watch } = await renderOnlineKeyboard();
  watch.conditions.isMicrophoneBusy = true;

  await openVoicePanel();

  expect(screen.getByText('Microphone unavailable')).toBeOnTheScreen();
});

test('reports a service that is not set up', async () => {
  await renderKeyboard();

  await openVoicePanel();

  expect(screen.getByText('Not set up')).toBeOnTheScreen();
});

describe('without the microphone permission', () => {
  async function openDeniedPanel() {
    const { watch } = await renderOnlineKeyboard();
    watch.conditions.permissions.microphone = 'denied';
    await openVoicePanel();
    return watch;
  }

  test('Open settings opens the system settings', async () => {
    const watch = await openDeniedPanel();

    await pressControl('Open settings');

    expect(watch.counters.appSettingsOpenCount).toBe(1);
  });

  test('Allow starts recording if the user grants it', async () => {
    const watch = await openDeniedPanel();
    watch.conditions.permissions.microphone = 'granted';

    await pressControl('Allow');

    expect(watch.isRecording()).toBe(true);
  });

  test('offers only the settings once the system no longer prompts', async () => {
    const watch = await openDeniedPanel();
    watch.conditions.permissions.microphone = 'blocked';

    await pressControl('Allow');

    expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Allow')).toBeNull();
  });
});

describe('languages', () => {
  test('requests the supported enabled languages in priority order', async () => {
    const { watch } = await renderOnlineKeyboard({
      languages: ['fy', 'de', 'en'],
    });

    await dictateText();

    expect(watch.onlineRequests[0].languageCodes).toEqual(['de', 'en']);
  });

  test.each([
    [['fy', 'en'], 'Not supported: Frysk'],
    [['fy'], 'Language not supported'],
  ])('with %j enabled, says "%s"', async (languages, expectedText) => {
    await renderOnlineKeyboard({ languages });

    await openVoicePanel();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
