import { createObservable } from '../../core/common/observable';
import type { KeyboardController } from '../../core/input/keyboardController';
import type { Strip } from '../../core/input/keyboardSnapshot';
import type { KeyId, Point } from '../../core/touch/keyboardLayout';

export type TrailingChip = NonNullable<Strip['trailingChip']>;

/** Must keep its identity between renders, or the key grid renders again. */
export interface KeyboardInteraction
  extends Pick<
    KeyboardController,
    | 'pressedKeys'
    | 'swipeTrail'
    | 'handleTouch'
    | 'pressKey'
    | 'longPressKey'
    | 'selectStripItem'
    | 'moveCursor'
    | 'recomposeWord'
  > {
  longPressWord: (dictionaryText: string) => void;
  pressTrailingChip: (chip: TrailingChip) => void;
}

function ignoreInput(): void {}

export const NO_INTERACTION: KeyboardInteraction = {
  pressedKeys: createObservable<readonly KeyId[]>([]),
  swipeTrail: createObservable<readonly Point[]>([]),
  handleTouch: ignoreInput,
  pressKey: ignoreInput,
  longPressKey: ignoreInput,
  selectStripItem: ignoreInput,
  moveCursor: ignoreInput,
  recomposeWord: ignoreInput,
  longPressWord: ignoreInput,
  pressTrailingChip: ignoreInput,
};

/** A picture of the keyboard does not take the test IDs of the real one. */
export function getTestId(
  interaction: KeyboardInteraction,
  testId: string,
): string | undefined {
  return interaction.pressKey === ignoreInput ? undefined : testId;
}
