import type { KeyboardSnapshot } from '../../../../../src/core/input/keyboardSnapshot';
import type { FieldInfo } from '../../../../../src/core/input/textEditor';
import type { KeyId } from '../../../../../src/core/touch/keyboardLayout';

interface TypingFrame {
  snapshot: KeyboardSnapshot;
  pressedKeys: readonly KeyId[];
}

const MESSAGE_FIELD: FieldInfo = {
  type: 'text',
  action: 'send',
  capitalization: 'sentences',
  allowsLearning: false,
  allowsDecimal: false,
  allowsSign: false,
  hint: '',
};

const KEY_PRESSES: { keyId: KeyId; suggestions: string[] }[] = [
  { keyId: '4', suggestions: ['I', 'in', 'is'] },
  { keyId: '6', suggestions: ['in', 'go', 'how'] },
  { keyId: '6', suggestions: ['inn', 'good', 'home'] },
  { keyId: '3', suggestions: ['good', 'home', 'gone'] },
];

function createSnapshot(suggestions: string[]): KeyboardSnapshot {
  return {
    sessionId: 0,
    field: MESSAGE_FIELD,
    allowsLearning: false,
    allowsOnlineActions: true,
    mode: 't9',
    shift: 'off',
    preview: {
      textBefore: 'All ',
      composingText: suggestions[0] ?? '',
      selectedText: '',
      textAfter: '',
    },
    strip: {
      items: suggestions.map(text => ({
        kind: 'word',
        text,
        dictionaryText: null,
      })),
      highlightedIndex: suggestions.length > 0 ? 0 : null,
      trailingChip: null,
    },
  };
}

/** An animation of T9 input, with one frame for each key press and one for its release. */
export const TYPING_FRAMES: readonly TypingFrame[] = [
  { snapshot: createSnapshot([]), pressedKeys: [] },
  ...KEY_PRESSES.flatMap(({ keyId, suggestions }) => {
    const snapshot = createSnapshot(suggestions);
    return [
      { snapshot, pressedKeys: [keyId] },
      { snapshot, pressedKeys: [] },
    ];
  }),
];
