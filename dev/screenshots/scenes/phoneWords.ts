import { MAX_ALIAS_COUNT } from '../../../src/core/dictionary/aliases';
import { createPhoneScene } from '../phoneScene';

const WORD_LIST = Buffer.from(
  'parkrun\nOkonomiyaki\nice cream\nomw;On my way!\nparkrun\nsig;Best wishes, Ana\n',
);
const OVERLONG_ALIAS_LIST = Buffer.from(
  Array.from(
    { length: MAX_ALIAS_COUNT + 1 },
    (_, index) => `r${index},Room ${index}`,
  ).join('\n'),
);

export const scenes = [
  createPhoneScene('phone-words', async (phone, { page, captureScreen }) => {
    await phone.pairWithWatch();
    await phone.pressText('phone.words.title');
    await captureScreen('words-empty');
    await phone.pressButton('phone.words.addWord');
    await phone.fillField('phone.words.wordLabel', 'Nowa Huta');
    await phone.pressButton('common.save');
    await captureScreen('word-form-error');
    await phone.fillField('phone.words.wordLabel', 'Kazimierz');
    await phone.pressText('phone.words.targetLabel');
    await captureScreen('word-form-target');
    await page.getByRole('radio', { name: 'Polski' }).click();
    await phone.pressButton('common.back');
    await captureScreen('word-form-discard');
    await phone.pressButton('phone.words.keepEditing');
    await phone.pressButton('common.save');
    await phone.pressText('phone.words.aliases');
    await captureScreen('aliases-empty');
    await phone.pressButton('phone.words.addAlias');
    await phone.fillField('phone.words.triggerLabel', 'brb');
    await phone.fillField('phone.words.replacementLabel', 'Be right back');
    await captureScreen('alias-form');
    await phone.pressButton('common.save');
    await phone.pressButton('phone.words.send');
    await phone.getText('phone.words.sent').waitFor();
    await captureScreen('words-sent');
  }),
  createPhoneScene('phone-import', async (phone, { page, captureScreen }) => {
    await phone.pairWithWatch();
    await phone.pressText('phone.words.title');
    await phone.pressButton('phone.import.action');
    await captureScreen('import');
    await phone.pickFile(
      'phone.import.chooseFile',
      'words.txt',
      Buffer.from('café', 'latin1'),
    );
    await captureScreen('import-refused');
    await phone.pickFile(
      'phone.import.chooseFile',
      'aliases.csv',
      OVERLONG_ALIAS_LIST,
    );
    await captureScreen('import-over-limit');
    await phone.pickFile(
      'phone.import.chooseFile',
      'notes.txt',
      Buffer.from('Buy milk\nCall Ana'),
    );
    await captureScreen('import-nothing');
    await phone.pickFile('phone.import.chooseFile', 'my-words.csv', WORD_LIST);
    await captureScreen('import-summary');
    await phone.pressButton('phone.import.confirm');
    await captureScreen('words');
    await page.getByLabel('Link lost').check();
    await phone.pressButton('phone.words.send');
    await captureScreen('words-waiting');
    await page.getByLabel('Storage full').check();
    await phone.pressButton('phone.words.delete', { name: 'parkrun' });
    await captureScreen('words-storage-full');
  }),
];
