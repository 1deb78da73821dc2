import { createWatchRuntime } from '../../apps/watch/src/runtime/watchRuntime';
import {
  createFakeWatch,
  type FakeWatchOptions,
} from '../../dev/fakes/fakeWatch';
import { readAssetFromDisk } from '../../dev/fakes/readAssetFromDisk';
import type { LanguageCode } from '../../src/core/languages/languageCodes';

export interface TestWatchOptions extends Partial<FakeWatchOptions> {
  /** Bundled packs to install, in priority order. */
  languages?: LanguageCode[];
}

export type TestWatch = Awaited<ReturnType<typeof createTestWatch>>;

/** Starts the shipped runtime on a fake watch. */
export async function createTestWatch({
  languages = [],
  ...options
}: TestWatchOptions = {}) {
  const fakeWatch = createFakeWatch({
    readAsset: readAssetFromDisk,
    ...options,
  });
  const runtime = await createWatchRuntime(fakeWatch.services);
  for (const languageCode of languages) {
    await runtime.packLibrary.installBundledPack(languageCode);
  }
  return { ...fakeWatch, runtime, store: runtime.store };
}

/** Starts a new runtime on what `watch` has written so far, without flushing. */
export function restartTestWatch(watch: TestWatch) {
  return createTestWatch({
    memory: watch.memory,
    screen: watch.services.screen,
  });
}
