import type { FieldInfo } from '../../src/core/input/textEditor';

const PLAIN_FIELD: FieldInfo = {
  type: 'text',
  action: 'done',
  capitalization: 'none',
  allowsLearning: true,
  allowsDecimal: false,
  allowsSign: false,
  hint: '',
};

/** The text fields that the preview's host app offers. */
export const HOST_FIELDS = {
  message: {
    ...PLAIN_FIELD,
    action: 'send',
    capitalization: 'sentences',
    hint: 'Message',
  },
  text: PLAIN_FIELD,
  search: { ...PLAIN_FIELD, action: 'search', hint: 'Search' },
  note: {
    ...PLAIN_FIELD,
    action: 'newline',
    capitalization: 'sentences',
    hint: 'Note',
  },
  incognito: { ...PLAIN_FIELD, allowsLearning: false, hint: 'Incognito' },
  password: { ...PLAIN_FIELD, type: 'password', hint: 'Password' },
  pin: { ...PLAIN_FIELD, type: 'numericPassword', hint: 'PIN' },
  email: { ...PLAIN_FIELD, type: 'email', action: 'next', hint: 'E-mail' },
  uri: { ...PLAIN_FIELD, type: 'uri', action: 'go', hint: 'Address' },
  number: {
    ...PLAIN_FIELD,
    type: 'number',
    allowsDecimal: true,
    allowsSign: true,
  },
  phone: { ...PLAIN_FIELD, type: 'phone', hint: 'Phone' },
  date: { ...PLAIN_FIELD, type: 'date', hint: 'Date' },
} satisfies Record<string, FieldInfo>;

export type HostFieldName = keyof typeof HOST_FIELDS;
