import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  isLanguageCode,
  LANGUAGE_CODES,
} from '../../src/core/languages/languageCodes';
import { buildPackContents } from './buildPackContents';
import { RECIPES } from './recipes';
import { readLanguageSources } from './sources/readLanguageSources';
import { writePack } from './writePack';

const USAGE = `Usage: npm run build:packs -- --npm DIRECTORY --conda DIRECTORY --debian DIRECTORY
         [--cache DIRECTORY] [--output DIRECTORY] [LANGUAGE...]
Languages: ${LANGUAGE_CODES.join(' ')}
See docs/language-packs.md for the contents of each directory.`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    npm: { type: 'string' },
    conda: { type: 'string' },
    debian: { type: 'string' },
    cache: { type: 'string', default: 'build/pack-cache' },
    output: { type: 'string', default: 'assets/packs' },
  },
});
const { npm, conda, debian, cache, output } = values;
if (!npm || !conda || !debian || !positionals.every(isLanguageCode)) {
  console.error(USAGE);
  process.exit(2);
}

mkdirSync(cache, { recursive: true });
mkdirSync(output, { recursive: true });
for (const code of positionals.length > 0 ? positionals : LANGUAGE_CODES) {
  const recipe = RECIPES[code];
  const sources = readLanguageSources(
    { npm: resolve(npm), conda, debian, cache },
    code,
  );
  const entry = writePack(
    buildPackContents(sources, recipe),
    recipe.license,
    output,
  );
  console.log(`${code}: ${entry.wordCount} words, ${entry.archiveSize} bytes`);
}
