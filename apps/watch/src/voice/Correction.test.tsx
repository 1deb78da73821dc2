import { screen } from '@testing-library/react-native';
import {
  CORRECTED_TRANSCRIPT,
  SAMPLE_TRANSCRIPT,
} from '../../../../dev/fakes/fakeOnlineServices';
import {
  dictateText,
  pressAndWaitForReply,
  pressControl,
  renderOnlineKeyboard,
} from '../../../../test/support/onlineKeyboard';

jest.useFakeTimers();

async function correctDictation(conditions = {}) {
  const keyboard = await renderOnlineKeyboard({ initialText: 'Hi.' });
  await dictateText();
  Object.assign(keyboard.watch.conditions, conditions);
  await pressAndWaitForReply('Correct with AI');
  return keyboard;
}

test('Insert adds the corrected transcript', async () => {
  const { getText } = await correctDictation();

  await pressControl('Insert');

  expect(getText()).toBe(`Hi. ${CORRECTED_TRANSCRIPT}`);
});

test('sends the transcript without the text of the field', async () => {
  const { watch } = await correctDictation();

  expect(watch.onlineRequests.at(-1)).toEqual({
    service: 'correction',
    text: SAMPLE_TRANSCRIPT,
  });
});

test('Use original restores the transcript', async () => {
  await correctDictation();

  await pressControl('Use original');

  expect(screen.getByText(SAMPLE_TRANSCRIPT)).toBeOnTheScreen();
});

test('an empty reply keeps the original', async () => {
  await correctDictation({ serviceFault: 'emptyReply' });

  expect(screen.getByText('No changes')).toBeOnTheScreen();
  expect(screen.getByText(SAMPLE_TRANSCRIPT)).toBeOnTheScreen();
});

describe.each([
  [{ serviceFault: 'refused' }, 'The AI declined'],
  [{ serviceFault: 'addedContent' }, 'The AI changed too much'],
  [{ isOnline: false }, 'AI correction needs a connection'],
])('with %j', (conditions, expectedMessage) => {
  test('shows an error with Retry', async () => {
    await correctDictation(conditions);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });

  test('keeps the original', async () => {
    await correctDictation(conditions);

    await pressControl('Back');

    expect(screen.getByText(SAMPLE_TRANSCRIPT)).toBeOnTheScreen();
  });
});

test('a reply after Cancel changes nothing', async () => {
  await renderOnlineKeyboard();
  await dictateText();
  await pressControl('Correct with AI');

  await pressAndWaitForReply('Cancel');

  expect(screen.getByText(SAMPLE_TRANSCRIPT)).toBeOnTheScreen();
});

test('is not offered when the preference is off', async () => {
  await renderOnlineKeyboard({}, { aiCorrection: false });

  await dictateText();

  expect(screen.getByLabelText('Insert')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Correct with AI')).toBeNull();
});
