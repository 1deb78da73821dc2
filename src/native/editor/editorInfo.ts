import type {
  FieldAction,
  FieldInfo,
  FieldType,
} from '../../core/input/textEditor';
import type { NativeEditorInfo } from '../specs/NativeEditor';

// Constants of android.text.InputType.
const TYPE_NULL = 0;
const TYPE_MASK_CLASS = 0xf;
const TYPE_MASK_VARIATION = 0xff0;
const TYPE_CLASS_TEXT = 1;
const TYPE_CLASS_NUMBER = 2;
const TYPE_CLASS_PHONE = 3;
const TYPE_CLASS_DATETIME = 4;
const TYPE_NUMBER_VARIATION_PASSWORD = 0x10;
const TYPE_NUMBER_FLAG_SIGNED = 0x1000;
const TYPE_NUMBER_FLAG_DECIMAL = 0x2000;
const TYPE_TEXT_VARIATION_URI = 0x10;
const TYPE_TEXT_VARIATION_EMAIL_ADDRESS = 0x20;
const TYPE_TEXT_VARIATION_PASSWORD = 0x80;
const TYPE_TEXT_VARIATION_VISIBLE_PASSWORD = 0x90;
const TYPE_TEXT_VARIATION_WEB_EMAIL_ADDRESS = 0xd0;
const TYPE_TEXT_VARIATION_WEB_PASSWORD = 0xe0;
const TYPE_TEXT_FLAG_CAP_CHARACTERS = 0x1000;
const TYPE_TEXT_FLAG_CAP_WORDS = 0x2000;
const TYPE_TEXT_FLAG_CAP_SENTENCES = 0x4000;
const TYPE_TEXT_FLAG_MULTI_LINE = 0x20000;

// Constants of android.view.inputmethod.EditorInfo.
const IME_MASK_ACTION = 0xff;
const IME_ACTION_GO = 2;
const IME_ACTION_SEARCH = 3;
const IME_ACTION_SEND = 4;
const IME_ACTION_NEXT = 5;
const IME_ACTION_DONE = 6;
const IME_ACTION_PREVIOUS = 7;
const IME_FLAG_NO_PERSONALIZED_LEARNING = 0x1000000;

const FIELD_TYPES_BY_TEXT_VARIATION = new Map<number, FieldType>([
  [TYPE_TEXT_VARIATION_URI, 'uri'],
  [TYPE_TEXT_VARIATION_EMAIL_ADDRESS, 'email'],
  [TYPE_TEXT_VARIATION_WEB_EMAIL_ADDRESS, 'email'],
  [TYPE_TEXT_VARIATION_PASSWORD, 'password'],
  [TYPE_TEXT_VARIATION_VISIBLE_PASSWORD, 'password'],
  [TYPE_TEXT_VARIATION_WEB_PASSWORD, 'password'],
]);

const FIELD_ACTIONS_BY_ID = new Map<number, FieldAction>([
  [IME_ACTION_GO, 'go'],
  [IME_ACTION_SEARCH, 'search'],
  [IME_ACTION_SEND, 'send'],
  [IME_ACTION_NEXT, 'next'],
  [IME_ACTION_DONE, 'done'],
  [IME_ACTION_PREVIOUS, 'previous'],
]);

/** A flag bit has a different meaning in each class. */
function hasClassFlag(
  inputType: number,
  inputClass: number,
  flag: number,
): boolean {
  return (
    (inputType & TYPE_MASK_CLASS) === inputClass && (inputType & flag) !== 0
  );
}

function decodeFieldType(inputType: number): FieldType {
  const variation = inputType & TYPE_MASK_VARIATION;
  switch (inputType & TYPE_MASK_CLASS) {
    case TYPE_CLASS_NUMBER:
      return variation === TYPE_NUMBER_VARIATION_PASSWORD
        ? 'numericPassword'
        : 'number';
    case TYPE_CLASS_PHONE:
      return 'phone';
    case TYPE_CLASS_DATETIME:
      return 'date';
    default:
      // Some apps set a password variation without TYPE_CLASS_TEXT.
      return FIELD_TYPES_BY_TEXT_VARIATION.get(variation) ?? 'text';
  }
}

function decodeCapitalization(inputType: number): FieldInfo['capitalization'] {
  if (hasClassFlag(inputType, TYPE_CLASS_TEXT, TYPE_TEXT_FLAG_CAP_CHARACTERS)) {
    return 'characters';
  }
  if (hasClassFlag(inputType, TYPE_CLASS_TEXT, TYPE_TEXT_FLAG_CAP_WORDS)) {
    return 'words';
  }
  if (hasClassFlag(inputType, TYPE_CLASS_TEXT, TYPE_TEXT_FLAG_CAP_SENTENCES)) {
    return 'sentences';
  }
  return 'none';
}

/**
 * Ignores IME_FLAG_NO_ENTER_ACTION, which every multi-line `EditText` sets: the
 * keyboard covers the host app's buttons, so its key is the only way to submit.
 */
function decodeAction({
  inputType,
  imeOptions,
  actionId,
}: NativeEditorInfo): FieldAction {
  const isMultiLine = hasClassFlag(
    inputType,
    TYPE_CLASS_TEXT,
    TYPE_TEXT_FLAG_MULTI_LINE,
  );
  const defaultAction = isMultiLine && actionId === 0 ? 'newline' : 'done';
  return FIELD_ACTIONS_BY_ID.get(imeOptions & IME_MASK_ACTION) ?? defaultAction;
}

export function decodeFieldInfo(editorInfo: NativeEditorInfo): FieldInfo {
  const { inputType, imeOptions, hintText } = editorInfo;
  return {
    type: decodeFieldType(inputType),
    action: decodeAction(editorInfo),
    capitalization: decodeCapitalization(inputType),
    allowsLearning: (imeOptions & IME_FLAG_NO_PERSONALIZED_LEARNING) === 0,
    allowsDecimal: hasClassFlag(
      inputType,
      TYPE_CLASS_NUMBER,
      TYPE_NUMBER_FLAG_DECIMAL,
    ),
    allowsSign: hasClassFlag(
      inputType,
      TYPE_CLASS_NUMBER,
      TYPE_NUMBER_FLAG_SIGNED,
    ),
    hint: hintText ?? '',
  };
}

/** Returns the argument for `performEditorAction`. A custom `actionId` has priority. */
export function decodeActionId({
  imeOptions,
  actionId,
}: NativeEditorInfo): number {
  if (actionId !== 0) {
    return actionId;
  }
  const standardActionId = imeOptions & IME_MASK_ACTION;
  return FIELD_ACTIONS_BY_ID.has(standardActionId)
    ? standardActionId
    : IME_ACTION_DONE;
}

/** True for a field without a text buffer, such as a terminal. */
export function requiresKeyEvents({ inputType }: NativeEditorInfo): boolean {
  return inputType === TYPE_NULL;
}
