import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { readAssetFromDisk } from '../../../dev/fakes/readAssetFromDisk';
import { LANGUAGE_CODES } from '../languages/languageCodes';
import { DEFAULT_PREFERENCES } from '../settings/preferences';
import { HELP_SECTIONS } from './helpTopics';
import { loadHelp } from './loadHelp';

const TOPIC_IDS = HELP_SECTIONS.flatMap(section => section.topicIds);

/** Preferences that the article of their feature describes. */
const TOPIC_ID_BY_PREFERENCE = {
  uiLanguage: 'interfaceLanguage',
  defaultMode: 'modes',
  multitapTimeoutMs: 'multitapTimeout',
  translateTarget: 'translation',
};

const { fileStorage } = createFakeDevice('Watch', {
  readAsset: readAssetFromDisk,
}).services;

test.each(LANGUAGE_CODES)(
  'the %s help describes every topic',
  async languageCode => {
    const { articles } = await loadHelp(fileStorage, languageCode);

    const describedTopicIds = TOPIC_IDS.filter(
      id => articles[id].title && articles[id].paragraphs[0],
    );

    expect(describedTopicIds).toEqual(TOPIC_IDS);
  },
);

test.each(Object.keys(DEFAULT_PREFERENCES))(
  'the preference %s has a topic',
  preference => {
    expect(TOPIC_IDS).toContain(
      TOPIC_ID_BY_PREFERENCE[preference] ?? preference,
    );
  },
);
