import { DEFAULT_FIELD } from '../../src/core/input/memoryEditor';
import type { FieldInfo } from '../../src/core/input/textEditor';

/** The text fields that the preview's host app offers. */
export const HOST_FIELDS = {
  message: {
    ...DEFAULT_FIELD,
    action: 'send',
    capitalization: 'sentences',
    hint: 'Message',
  },
  text: DEFAULT_FIELD,
  search: { ...DEFAULT_FIELD, action: 'search', hint: 'Search' },
  note: {
    ...DEFAULT_FIELD,
    action: 'newline',
    capitalization: 'sentences',
    hint: 'Note',
  },
  incognito: { ...DEFAULT_FIELD, allowsLearning: false, hint: 'Incognito' },
  password: { ...DEFAULT_FIELD, type: 'password', hint: 'Password' },
  pin: { ...DEFAULT_FIELD, type: 'numericPassword', hint: 'PIN' },
  email: { ...DEFAULT_FIELD, type: 'email', action: 'next', hint: 'E-mail' },
  uri: { ...DEFAULT_FIELD, type: 'uri', action: 'go', hint: 'Address' },
  number: {
    ...DEFAULT_FIELD,
    type: 'number',
    allowsDecimal: true,
    allowsSign: true,
  },
  phone: { ...DEFAULT_FIELD, type: 'phone', hint: 'Phone' },
  date: { ...DEFAULT_FIELD, type: 'date', hint: 'Date' },
} satisfies Record<string, FieldInfo>;

export type HostFieldName = keyof typeof HOST_FIELDS;
