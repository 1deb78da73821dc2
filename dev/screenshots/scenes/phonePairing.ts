import { createPhoneScene } from '../phoneScene';

export const scenes = [
  createPhoneScene('phone-unpaired', async (phone, { page, captureScreen }) => {
    await page.getByTestId('phone').getByText('gone').waitFor();
    await captureScreen('home-unpaired');
    await phone.pressText('phone.packs.title');
    await captureScreen('packs-unpaired');
    await phone.pressButton('common.back');
    await phone.pressText('phone.backup.title');
    await captureScreen('backup-unpaired');
    await phone.pressButton('phone.pair.title');
    await page.getByLabel('Bluetooth off').check();
    await captureScreen('pair-bluetooth-off');
    await page.getByLabel('Bluetooth permission denied').check();
    await page.getByText('Reinstall phone app').click();
    await phone.pressButton('phone.pair.title');
    await captureScreen('pair-permission');
    await phone.pressButton('phone.connection.allow');
    await captureScreen('pair-permission-blocked');
  }),
  createPhoneScene('phone-pairing', async (phone, { page, captureScreen }) => {
    const code = await phone.readPairingCode();
    await phone.pressButton('phone.pair.title');
    await phone.fillField('phone.pair.codeLabel', '4829');
    await captureScreen('pair');
    await page.getByLabel('Link lost').check();
    await phone.fillField(
      'phone.pair.codeLabel',
      code === '482913' ? '482914' : '482913',
    );
    await phone.pressButton('phone.pair.submit');
    await captureScreen('pair-searching');
    await page.getByLabel('Link lost').uncheck();
    await phone.getText('phone.pair.errors.wrongCode').waitFor();
    await captureScreen('pair-wrong-code');
    await phone.fillField('phone.pair.codeLabel', code);
    await phone.pressButton('phone.pair.submit');
    await phone.getText('phone.pair.successHint').waitFor();
    await captureScreen('pair-success');
    await phone.pressButton('common.done');
    await page.getByTestId('phone').getByText('gone').waitFor();
    await captureScreen('home');
    await phone.pressText('phone.connection.connected');
    await captureScreen('watch');
    await phone.pressButton('common.back');
    await page.getByLabel('Bluetooth off').check();
    await captureScreen('home-bluetooth-off');
    await page.getByLabel('Link lost').check();
    await page.getByLabel('Bluetooth off').uncheck();
    await captureScreen('home-not-connected');
    await phone.pressText('phone.connection.notConnected');
    await captureScreen('watch-not-connected');
    await phone.pressText('phone.watch.unpair');
    await captureScreen('watch-unpair');
    await phone.pressButton('phone.watch.unpair');
    await phone.getText('phone.connection.notPaired').waitFor();
    await captureScreen('watch-unpaired');
  }),
];
