import { createDeviceConditions } from '../../../dev/fakes/deviceConditions';
import { createFakeAudioRecorder } from '../../../dev/fakes/fakeAudioRecorder';
import { createSpeechRecognizer } from './speechRecognizer';

jest.useFakeTimers();

function repeatLevels(levels, count) {
  return Array(count).fill(levels).flat();
}

function startRecognizer(levels) {
  const recorder = createFakeAudioRecorder(createDeviceConditions(), levels);
  const transcribe = jest.fn(async () => 'hello');
  const controller = new AbortController();
  const events = [];
  createSpeechRecognizer(recorder, { transcribe }).start({
    languageCodes: ['en'],
    signal: controller.signal,
    onEvent: event => events.push(event),
  });
  return { recorder, transcribe, controller, events };
}

test('reports the level while it listens', async () => {
  const { events } = startRecognizer([0.02, 0.07]);

  await jest.advanceTimersByTimeAsync(200);

  expect(events.at(-1)).toMatchObject({ type: 'level', level: 0.07 });
});

test.each([
  ['1.5 s after speech', repeatLevels([0.001, 0.02], 5), 2500],
  [
    '1.5 s after speech in steady noise',
    [0, 0.01, 0.05, ...repeatLevels([0.012], 140)],
    1800,
  ],
  ['after 6 s without speech', [], 6000],
])('stops recording %s', async (_name, levels, expectedDurationMs) => {
  const { events } = startRecognizer(levels);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(events.findLast(({ type }) => type === 'level').elapsedMs).toBe(
    expectedDurationMs,
  );
});

test('transcribes continuous speech after 15 s', async () => {
  const { events } = startRecognizer(repeatLevels([0.001, 0.02], 100));
  await jest.advanceTimersByTimeAsync(14_900);
  expect(events.at(-1).type).toBe('level');

  await jest.advanceTimersByTimeAsync(100);

  expect(events.at(-1)).toEqual({ type: 'transcript', text: 'hello' });
});

test('sends nothing if it is cancelled while the microphone starts', async () => {
  const { recorder, transcribe, controller } = startRecognizer([0.02]);

  controller.abort();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(recorder.isRecording()).toBe(false);
  expect(transcribe).not.toHaveBeenCalled();
});
