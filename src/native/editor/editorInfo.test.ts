import { createEditorInfo } from '../../../test/nativeModules/watchModules';
import { decodeActionId, decodeFieldInfo } from './editorInfo';

// The names and values are those of the XML attributes android:inputType and android:imeOptions.
function decodeField(overrides) {
  return decodeFieldInfo(createEditorInfo(overrides));
}

test.each([
  ['none', 'text', 0],
  ['textPersonName', 'text', 0x61],
  ['textUri', 'uri', 0x11],
  ['textEmailAddress', 'email', 0x21],
  ['textWebEmailAddress', 'email', 0xd1],
  ['textPassword', 'password', 0x81],
  ['textPassword|textNoSuggestions', 'password', 0x80081],
  ['textVisiblePassword', 'password', 0x91],
  ['textWebPassword', 'password', 0xe1],
  ['a password variation without a class', 'password', 0x80],
  ['number', 'number', 0x2],
  ['numberPassword', 'numericPassword', 0x12],
  ['phone', 'phone', 0x3],
  ['date', 'date', 0x14],
  ['time', 'date', 0x24],
])('decodes %s as the type %s', (_name, expectedType, inputType) => {
  expect(decodeField({ inputType }).type).toBe(expectedType);
});

test.each([
  ['textCapCharacters', 'characters', 0x1001],
  ['textCapWords', 'words', 0x2001],
  ['textCapSentences', 'sentences', 0x4001],
  ['numberSigned', 'none', 0x1002],
])('decodes %s as the capitalization %s', (_name, expected, inputType) => {
  expect(decodeField({ inputType }).capitalization).toBe(expected);
});

test.each([
  ['numberSigned', 0x1002, { allowsSign: true, allowsDecimal: false }],
  ['numberDecimal', 0x2002, { allowsSign: false, allowsDecimal: true }],
  ['textCapWords', 0x2001, { allowsSign: false, allowsDecimal: false }],
])('decodes the number flags of %s', (_name, inputType, expectedFlags) => {
  expect(decodeField({ inputType })).toMatchObject(expectedFlags);
});

test.each([
  ['actionUnspecified', 'done', 0],
  ['actionNone', 'done', 1],
  ['actionGo', 'go', 2],
  ['actionSearch', 'search', 3],
  ['actionSend', 'send', 4],
  ['actionNext', 'next', 5],
  ['actionDone', 'done', 6],
  ['actionPrevious', 'previous', 7],
])('decodes %s as the action %s', (_name, expectedAction, imeOptions) => {
  expect(decodeField({ imeOptions }).action).toBe(expectedAction);
});

test.each([
  ['actionNone', 'newline', 1],
  ['actionSend|flagNoEnterAction', 'send', 0x40000004],
])('decodes %s in a multi-line field as %s', (_name, expected, imeOptions) => {
  expect(decodeField({ inputType: 0x20001, imeOptions }).action).toBe(expected);
});

test.each([
  ['actionDone', true, 6],
  ['actionDone|flagNoPersonalizedLearning', false, 0x1000006],
])('decodes %s as allowsLearning %s', (_name, expected, imeOptions) => {
  expect(decodeField({ imeOptions }).allowsLearning).toBe(expected);
});

test.each([
  ['a standard action with flags', { imeOptions: 0x40000004 }, 4],
  ['a custom action', { imeOptions: 4, actionId: 1234 }, 1234],
  ['no action', { imeOptions: 0 }, 6],
])('decodes the action ID of a field with %s', (_name, overrides, expected) => {
  expect(decodeActionId(createEditorInfo(overrides))).toBe(expected);
});
