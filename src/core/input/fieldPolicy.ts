import type { InputMode } from '../settings/preferences';
import type { FieldInfo } from './textEditor';

/** What a field permits. The user's preferences can restrict it further. */
export interface FieldPolicy {
  /** Null starts in the user's default mode. */
  initialMode: InputMode | null;
  isMasked: boolean;
  allowsPrediction: boolean;
  /** Covers sentence capitals, and the capitals that a language's words have. */
  allowsAutoCapitals: boolean;
  allowsAutoSpaces: boolean;
  allowsAliases: boolean;
  allowsLearning: boolean;
  allowsOnlineActions: boolean;
  /** Shown instead of next words. Null in a field for prose. */
  stripSymbols: readonly string[] | null;
}

const ADDRESS_SYMBOLS = ['@', '.', '/', '_', '-'];
const PHONE_SYMBOLS = ['+', '-', '*', '#', '(', ')', ',', ';'];
const DATE_SYMBOLS = ['/', '-', '.', ':'];

function listNumberSymbols({ allowsDecimal, allowsSign }: FieldInfo): string[] {
  return [...(allowsDecimal ? ['.', ','] : []), ...(allowsSign ? ['-'] : [])];
}

function getTypePolicy(field: FieldInfo): FieldPolicy {
  const isProse = field.type === 'text';
  const isSecret =
    field.type === 'password' || field.type === 'numericPassword';
  const permissions = {
    isMasked: isSecret,
    allowsPrediction: !isSecret,
    allowsAutoCapitals: isProse,
    allowsAutoSpaces: isProse,
    allowsAliases: !isSecret,
    allowsLearning: !isSecret && field.allowsLearning,
    allowsOnlineActions: !isSecret,
  };
  switch (field.type) {
    case 'text':
      return { ...permissions, initialMode: null, stripSymbols: null };
    case 'email':
    case 'uri':
      return {
        ...permissions,
        initialMode: null,
        stripSymbols: ADDRESS_SYMBOLS,
      };
    case 'password':
      return { ...permissions, initialMode: 'multitap', stripSymbols: [] };
    case 'numericPassword':
      return { ...permissions, initialMode: 'numeric', stripSymbols: [] };
    case 'number':
      return {
        ...permissions,
        initialMode: 'numeric',
        stripSymbols: listNumberSymbols(field),
      };
    case 'phone':
      return {
        ...permissions,
        initialMode: 'numeric',
        stripSymbols: PHONE_SYMBOLS,
      };
    case 'date':
      return {
        ...permissions,
        initialMode: 'numeric',
        stripSymbols: DATE_SYMBOLS,
      };
  }
}

/** With `literalEntry` the user spells one word or search term, which nothing may alter. */
export function getFieldPolicy(
  field: FieldInfo,
  literalEntry: boolean,
): FieldPolicy {
  const policy = getTypePolicy(field);
  if (!literalEntry) {
    return policy;
  }
  return {
    ...policy,
    initialMode: policy.initialMode ?? 'multitap',
    allowsAutoSpaces: false,
    allowsAliases: false,
    allowsLearning: false,
    allowsOnlineActions: false,
    stripSymbols: policy.stripSymbols ?? [],
  };
}
