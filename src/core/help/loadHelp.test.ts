import englishHelp from '../../../assets/help/en.json';
import { loadHelp } from './loadHelp';

function createAssets(germanHelp: object) {
  return {
    readAssetText: async (path: string) =>
      JSON.stringify(path === 'help/de.json' ? germanHelp : englishHelp),
  };
}

test('loads the file of the requested language', async () => {
  const germanHelp = {
    ...englishHelp,
    sections: { ...englishHelp.sections, typing: 'Schreiben' },
  };

  expect(await loadHelp(createAssets(germanHelp), 'de')).toEqual(germanHelp);
});

test('falls back to English if a translation lacks a topic', async () => {
  const germanHelp = { ...englishHelp, articles: {} };

  expect(await loadHelp(createAssets(germanHelp), 'de')).toEqual(englishHelp);
});
