import { createUserData } from '../../../test/support/backupFixtures';
import { createWord } from '../../../test/support/dictionaryFixtures';
import { createWordTable } from '../dictionary/wordTable';
import { createBackup } from './createBackup';

const NOON = Date.UTC(2027, 0, 9, 12);

function createBackupAfterTyping(sentence: string) {
  const words = sentence
    .split(' ')
    .map((text, index) => createWord(text, { lastUsedAt: NOON + index }));
  const userData = createUserData({ words: createWordTable(words) });
  return createBackup(userData, 'Watch', NOON);
}

test('does not reveal the order in which words were typed', () => {
  const backup = createBackupAfterTyping('she has gone home');

  expect(backup).toEqual(createBackupAfterTyping('home gone has she'));
});

test('keeps the day on which a word was last used', () => {
  const { words } = createBackupAfterTyping('home');

  expect(words).toMatchObject([{ lastUsedAt: Date.UTC(2027, 0, 9) }]);
});
