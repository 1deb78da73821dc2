import { nativeAudioRecorder } from '../../../test/nativeModules/watchModules';
import { audioRecorder } from './audioRecorder';

test('converts the level interval and maxDurationMs to sample counts', async () => {
  await audioRecorder.startRecording(15_000);

  expect(nativeAudioRecorder.startRecording).toHaveBeenCalledWith(
    16_000,
    1_600,
    240_000,
  );
});
