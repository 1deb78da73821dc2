import {
  addWord,
  saveAlias,
} from '../../apps/watch/src/store/dictionaryThunks';
import type { WatchStore } from '../../apps/watch/src/store/watchStore';
import type { ValidationResult } from '../../src/core/common/validationResult';
import type { LanguageCode } from '../../src/core/languages/languageCodes';
import type { LanguagePack } from '../../src/core/packs/languagePack';
import { openBundledPacks } from '../benchmarks/support/bundledPacks';
import {
  createHeadlessKeyboard,
  type HeadlessKeyboard,
} from './headlessKeyboard';
import type { Scenario, Step } from './scenario';

const MAX_CANDIDATE_COUNT = 20;

export interface StepSnapshot {
  text: string;
  candidates: string[];
  highlightedIndex: number | null;
}

const openPacks = new Map<LanguageCode, LanguagePack>();

async function loadPack(languageCode: LanguageCode): Promise<LanguagePack> {
  const pack =
    openPacks.get(languageCode) ?? (await openBundledPacks([languageCode]))[0];
  openPacks.set(languageCode, pack);
  return pack;
}

function assertValid(
  result: ValidationResult<unknown, string>,
  fieldPath: string,
): void {
  if (!result.isValid) {
    throw new Error(`${fieldPath}: ${result.errorCode}`);
  }
}

function addUserData(
  store: WatchStore,
  { personalWords, aliases }: Scenario,
): void {
  for (const [index, text] of personalWords.entries()) {
    assertValid(
      store.dispatch(addWord({ text, target: 'personal' })),
      `personalWords[${index}]`,
    );
  }
  for (const [trigger, replacement] of Object.entries(aliases)) {
    assertValid(
      store.dispatch(saveAlias({ trigger, replacement })),
      `aliases.${trigger}`,
    );
  }
}

async function runStep(keyboard: HeadlessKeyboard, step: Step): Promise<void> {
  if (step.tapKeys !== undefined) {
    keyboard.tapKeys(step.tapKeys);
  } else if (step.pressKey !== undefined) {
    keyboard.pressKey(step.pressKey);
  } else if (step.longPressKey !== undefined) {
    keyboard.longPressKey(step.longPressKey);
  } else if (step.waitMs !== undefined) {
    keyboard.clock.advanceTime(step.waitMs);
  } else if (step.insertSymbol !== undefined) {
    keyboard.controller.insertSymbol(step.insertSymbol);
  } else if (step.selectCandidate !== undefined) {
    keyboard.selectCandidate(step.selectCandidate);
  } else if (step.touchSamples !== undefined) {
    const { width, height } = keyboard.controller.layout.screen;
    keyboard.playStroke(
      step.touchSamples.map(([x, y, timeMs]) => ({
        x: x * width,
        y: y * height,
        timeMs,
      })),
    );
  } else if (step.setText !== undefined) {
    keyboard.editor.setText(step.setText);
  }
  await keyboard.waitForEditor();
}

/** Runs `scenario` on a fresh install and returns one snapshot per step. */
export async function runScenario(scenario: Scenario): Promise<StepSnapshot[]> {
  const keyboard = await createHeadlessKeyboard({
    packs: await Promise.all(scenario.languages.map(loadPack)),
    preferences: { defaultMode: scenario.mode },
    initialText: scenario.text,
    field: {
      type: scenario.inputType,
      capitalization: scenario.autoCapitalize ? 'sentences' : 'none',
      allowsDecimal: true,
      allowsSign: true,
    },
  });
  addUserData(keyboard.store, scenario);

  const snapshots: StepSnapshot[] = [];
  for (const step of scenario.steps) {
    await runStep(keyboard, step);
    snapshots.push({
      text: keyboard.getText(),
      candidates: keyboard.getCandidates().slice(0, MAX_CANDIDATE_COUNT),
      highlightedIndex: keyboard.getHighlightedIndex(),
    });
  }
  keyboard.editor.blur();
  return snapshots;
}
