import {
  createPhoneRuntime,
  type PhoneRuntime,
} from '../../apps/phone/src/runtime/phoneRuntime';
import {
  createWatchRuntime,
  type WatchRuntime,
} from '../../apps/watch/src/runtime/watchRuntime';
import type { MutableObservable } from '../../src/core/common/observable';
import type { FrameTransport } from '../../src/core/link/frameTransport';
import type { DeviceConditions } from '../fakes/deviceConditions';
import type { FakeTransportPair } from '../fakes/fakeFrameTransport';
import { createFakePhone } from '../fakes/fakePhone';
import type { FakeTextEditor } from '../fakes/fakeTextEditor';
import { createFakeWatch, type FakeWatch } from '../fakes/fakeWatch';
import { writeSampleEndpoints } from '../fakes/sampleEndpoints';
import { createBrowserFileExchange } from './browserFileExchange';
import { loadBrowserMemory } from './browserMemory';
import type { PreviewOptions } from './previewOptions';
import { readAssetFromServer } from './readAssetFromServer';
import { loadEnglishData, loadSampleData } from './sampleData';

/** The fakes that outlive a reinstall of either app. */
export interface PreviewEnvironment {
  conditions: DeviceConditions;
  isForeground: MutableObservable<boolean>;
  transports: FakeTransportPair;
  editor: FakeTextEditor;
}

export interface PreviewWatch extends FakeWatch {
  runtime: WatchRuntime;
  frameTransport: FrameTransport;
  editor: FakeTextEditor;
}

export async function startPreviewWatch(
  { conditions, isForeground, transports, editor }: PreviewEnvironment,
  { language, data }: PreviewOptions,
): Promise<PreviewWatch> {
  const memory = await loadBrowserMemory('watch');
  const isNewInstall = memory.values.size === 0;
  const watch = createFakeWatch({
    readAsset: readAssetFromServer,
    memory,
    conditions,
    isForeground,
    languageTags: [language],
  });
  const runtime = await createWatchRuntime(watch.services);
  if (isNewInstall && data === 'none') {
    watch.keyboardStatus.setValue({ isEnabled: false, isSelected: false });
  } else if (isNewInstall) {
    await (data === 'sample' ? loadSampleData : loadEnglishData)(runtime);
    await writeSampleEndpoints(runtime.endpointStore);
  }
  return {
    ...watch,
    runtime,
    editor,
    frameTransport: transports.createTransport('watch'),
  };
}

export async function startPreviewPhone(
  { conditions, isForeground, transports }: PreviewEnvironment,
  { language }: PreviewOptions,
): Promise<PhoneRuntime> {
  const { services } = createFakePhone({
    readAsset: readAssetFromServer,
    memory: await loadBrowserMemory('phone'),
    conditions,
    isForeground,
    languageTags: [language],
    frameTransport: transports.createTransport('phone'),
  });
  const fileExchange = createBrowserFileExchange(services.fileStorage);
  return createPhoneRuntime({ ...services, fileExchange });
}
