import { setImmediate } from 'node:timers/promises';
import { createWatchKeyboardController } from '../../apps/watch/src/input/createWatchKeyboardController';
import type { PackSource } from '../../apps/watch/src/input/inputEnvironment';
import { languageInstalled } from '../../apps/watch/src/store/languagesSlice';
import { preferencesChanged } from '../../apps/watch/src/store/preferencesSlice';
import { selectEnabledLanguageCodes } from '../../apps/watch/src/store/selectors';
import {
  createWatchStore,
  type WatchStore,
} from '../../apps/watch/src/store/watchStore';
import { memoizeByIdentity } from '../../src/core/common/memoizeByIdentity';
import { foldCase } from '../../src/core/dictionary/userText';
import type {
  KeyboardController,
  KeyboardDestination,
} from '../../src/core/input/keyboardController';
import type { LanguageCode } from '../../src/core/languages/languageCodes';
import type { LanguagePack } from '../../src/core/packs/languagePack';
import type { Preferences } from '../../src/core/settings/preferences';
import { createDeviceConditions } from '../fakes/deviceConditions';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import {
  createFakeTextEditor,
  type FakeTextEditor,
  type FakeTextEditorOptions,
} from '../fakes/fakeTextEditor';
import { WATCH_SCREENS } from '../fakes/fakeWatch';
import { createTouchSimulator, type TouchSimulator } from './touchSimulator';
import { createVirtualClock, type VirtualClock } from './virtualClock';

export interface HeadlessKeyboardOptions
  extends Omit<FakeTextEditorOptions, 'clock'> {
  /** Installed and enabled, in priority order. */
  packs: readonly LanguagePack[];
  preferences?: Partial<Preferences>;
  literalEntry?: boolean;
  /** The key-value storage that the store reads and writes. Empty by default. */
  storedValues?: Map<string, string>;
}

/** The shipped controller and store of a fresh install, on a round 192 dp screen and a virtual clock. */
export interface HeadlessKeyboard extends TouchSimulator {
  controller: KeyboardController;
  editor: FakeTextEditor;
  store: WatchStore;
  clock: VirtualClock;
  /** The panels and screens that keys have requested so far. */
  openedDestinations: readonly KeyboardDestination[];
  /** Includes the composing text. */
  getText(): string;
  getCandidates(): string[];
  getHighlightedIndex(): number | null;
  /** Prefers an exact-case match. Returns false, and does nothing, if the strip lacks `text`. */
  selectCandidate(text: string): boolean;
  /** Replaces the field's text as the host app, and waits for the keyboard to reload it. */
  setText(text: string): Promise<void>;
  /** Resolves after the controller's pending reads of the editor. */
  waitForEditor(): Promise<void>;
}

/** Skips unpacking and reading files, so that many keyboards can share the same open packs. */
function installPacks(
  store: WatchStore,
  packs: readonly LanguagePack[],
): PackSource {
  for (const { languageCode, packVersion, wordCount } of packs) {
    store.dispatch(
      languageInstalled({ code: languageCode, packVersion, wordCount }),
    );
  }
  const selectPacks = memoizeByIdentity((codes: LanguageCode[]) => ({
    packs: codes.flatMap(
      code => packs.find(pack => pack.languageCode === code) ?? [],
    ),
    damagedLanguageCodes: [],
  }));
  return {
    getOpenPacks: () =>
      selectPacks(selectEnabledLanguageCodes(store.getState())),
  };
}

export async function createHeadlessKeyboard({
  packs,
  preferences = {},
  literalEntry,
  storedValues = new Map(),
  ...editorOptions
}: HeadlessKeyboardOptions): Promise<HeadlessKeyboard> {
  const clock = createVirtualClock();
  const editor = createFakeTextEditor({ ...editorOptions, clock });
  const store = await createWatchStore(
    createFakeKeyValueStorage(storedValues, createDeviceConditions()),
  );
  store.dispatch(preferencesChanged(preferences));
  const controller = createWatchKeyboardController({
    store,
    packLibrary: installPacks(store, packs),
    editor,
    screen: WATCH_SCREENS['round-192'],
    isSystemKeyboard: true,
    literalEntry,
    clock,
  });
  const openedDestinations: KeyboardDestination[] = [];
  controller.onRequest(
    request =>
      request.type === 'open' && openedDestinations.push(request.destination),
  );
  controller.connect();

  function getCandidates(): string[] {
    return (
      controller.snapshot.getValue()?.strip.items.map(item => item.text) ?? []
    );
  }

  return {
    ...createTouchSimulator(controller, clock),
    controller,
    editor,
    store,
    clock,
    openedDestinations,
    getText: editor.text.getValue,
    getCandidates,
    getHighlightedIndex: () =>
      controller.snapshot.getValue()?.strip.highlightedIndex ?? null,
    selectCandidate(text) {
      const candidates = getCandidates();
      const index = candidates.includes(text)
        ? candidates.indexOf(text)
        : candidates.map(foldCase).indexOf(foldCase(text));
      controller.selectStripItem(index);
      return index !== -1;
    },
    async setText(text) {
      editor.setText(text);
      await setImmediate();
    },
    waitForEditor: () => setImmediate(),
  };
}
