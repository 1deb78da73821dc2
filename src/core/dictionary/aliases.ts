import { memoizeByIdentity } from '../common/memoizeByIdentity';
import type { ValidationResult } from '../common/validationResult';
import {
  containsWhitespace,
  countCharacters,
  foldCase,
  normalizeText,
} from './userText';

export const MAX_TRIGGER_LENGTH = 32;
export const MAX_REPLACEMENT_LENGTH = 200;
export const MAX_ALIAS_COUNT = 2000;

export interface AliasInput {
  trigger: string;
  replacement: string;
}

export interface Alias extends AliasInput {
  /** Unix time in milliseconds. */
  createdAt: number;
}

export type AliasErrorCode =
  | 'emptyTrigger'
  | 'triggerTooLong'
  | 'triggerContainsWhitespace'
  | 'duplicateTrigger'
  | 'emptyReplacement'
  | 'replacementTooLong'
  | 'tooManyAliases';

/** An alias is identified by its trigger, ignoring case. */
export function getAliasId(trigger: string): string {
  return foldCase(trigger);
}

const indexAliasesById = memoizeByIdentity(
  (aliases: readonly Alias[]) =>
    new Map(aliases.map(alias => [getAliasId(alias.trigger), alias])),
);

export function findAlias(
  aliases: readonly Alias[],
  trigger: string,
): Alias | undefined {
  return indexAliasesById(aliases).get(getAliasId(trigger));
}

function findAliasError(
  { trigger, replacement }: AliasInput,
  otherAliases: readonly Alias[],
): AliasErrorCode | null {
  if (trigger === '') {
    return 'emptyTrigger';
  }
  if (countCharacters(trigger) > MAX_TRIGGER_LENGTH) {
    return 'triggerTooLong';
  }
  if (containsWhitespace(trigger)) {
    return 'triggerContainsWhitespace';
  }
  if (findAlias(otherAliases, trigger)) {
    return 'duplicateTrigger';
  }
  if (replacement === '') {
    return 'emptyReplacement';
  }
  if (countCharacters(replacement) > MAX_REPLACEMENT_LENGTH) {
    return 'replacementTooLong';
  }
  return otherAliases.length >= MAX_ALIAS_COUNT ? 'tooManyAliases' : null;
}

/** `otherAliases` excludes the alias that is being edited. */
export function validateAlias(
  input: AliasInput,
  otherAliases: readonly Alias[],
): ValidationResult<AliasInput, AliasErrorCode> {
  const value = {
    trigger: normalizeText(input.trigger),
    replacement: normalizeText(input.replacement),
  };
  const errorCode = findAliasError(value, otherAliases);
  return errorCode ? { isValid: false, errorCode } : { isValid: true, value };
}
