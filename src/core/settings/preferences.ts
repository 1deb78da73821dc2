import { z } from 'zod';
import { LANGUAGE_CODES } from '../languages/languageCodes';

/** In the order that the Mode key cycles through. */
export const INPUT_MODES = ['t9', 'multitap', 'numeric'] as const;

export type InputMode = (typeof INPUT_MODES)[number];

export const MIN_MULTITAP_TIMEOUT_MS = 300;
export const MAX_MULTITAP_TIMEOUT_MS = 2000;

export const preferencesSchema = z.object({
  /** Null follows the device language. */
  uiLanguage: z.enum(LANGUAGE_CODES).nullable(),
  defaultMode: z.enum(INPUT_MODES),
  multitapTimeoutMs: z
    .int()
    .min(MIN_MULTITAP_TIMEOUT_MS)
    .max(MAX_MULTITAP_TIMEOUT_MS),
  haptics: z.boolean(),
  autoCapitalization: z.boolean(),
  autoSpacing: z.boolean(),
  /** The previous word moves the highlight and predicts the next word. */
  contextPrediction: z.boolean(),
  aiCorrection: z.boolean(),
  /** A translation language code. Null until the user picks one. */
  translateTarget: z.string().max(16).nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  uiLanguage: null,
  defaultMode: 't9',
  multitapTimeoutMs: 800,
  haptics: true,
  autoCapitalization: true,
  autoSpacing: true,
  contextPrediction: true,
  aiCorrection: true,
  translateTarget: null,
};
