import { z } from 'zod';
import type { LanguageCode } from '../languages/languageCodes';
import type { FileStorage } from '../storage/fileStorage';
import { HELP_SECTIONS } from './helpTopics';

type AssetReader = Pick<FileStorage, 'readAssetText'>;

const helpSchema = z.object({
  /** The title of each section. */
  sections: z.record(z.enum(HELP_SECTIONS.map(({ id }) => id)), z.string()),
  articles: z.record(
    z.enum(HELP_SECTIONS.flatMap(({ topicIds }) => topicIds)),
    z.object({ title: z.string(), paragraphs: z.array(z.string()) }),
  ),
});

export type Help = z.infer<typeof helpSchema>;

export async function loadHelp(
  assets: AssetReader,
  languageCode: LanguageCode,
): Promise<Help> {
  const json = await assets.readAssetText(`help/${languageCode}.json`);
  return helpSchema.parse(JSON.parse(json));
}
