import { z } from 'zod';
import { LANGUAGE_CODES } from '../languages/languageCodes';

const countSchema = z.int().nonnegative();

/** The word counts cover words that the user added, not learned usage counts. */
export const mergeSummarySchema = z.object({
  addedWordCount: countSchema,
  /** Words that the watch already had. Each keeps the higher frequency. */
  existingWordCount: countSchema,
  addedAliasCount: countSchema,
  /** Aliases whose trigger existed with a different replacement. */
  replacedAliasCount: countSchema,
  hasRestoredPreferences: z.boolean(),
  /** Languages that the backup uses and the watch lacks, in priority order. */
  missingLanguages: z.array(z.enum(LANGUAGE_CODES)),
});

export type MergeSummary = z.infer<typeof mergeSummarySchema>;
