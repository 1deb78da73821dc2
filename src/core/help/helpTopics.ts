/** The topics of each section, in reading order. Both apps show all of them. */
export const HELP_SECTIONS = [
  { id: 'start', topicIds: ['setup', 'navigation', 'modes'] },
  {
    id: 'typing',
    topicIds: [
      't9',
      'suggestions',
      'swipe',
      'multitap',
      'numbers',
      'symbols',
      'shift',
      'editing',
      'sending',
      'emoji',
    ],
  },
  {
    id: 'words',
    topicIds: [
      'languages',
      'priority',
      'dictionary',
      'hiddenWords',
      'aliases',
      'diacritics',
    ],
  },
  {
    id: 'settings',
    topicIds: [
      'multitapTimeout',
      'haptics',
      'autoCapitalization',
      'autoSpacing',
      'contextPrediction',
      'interfaceLanguage',
      'privacy',
    ],
  },
  {
    id: 'phone',
    topicIds: [
      'pairing',
      'transfers',
      'backup',
      'restore',
      'phoneWords',
      'wordListImport',
    ],
  },
  {
    id: 'online',
    topicIds: ['onlineServices', 'voice', 'aiCorrection', 'translation'],
  },
] as const;

export type HelpSectionId = (typeof HELP_SECTIONS)[number]['id'];

export type HelpTopicId = (typeof HELP_SECTIONS)[number]['topicIds'][number];
