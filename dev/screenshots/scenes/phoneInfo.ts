import { createPhoneScene } from '../phoneScene';

const T9_ARTICLE_BUTTON_INDEX = 4;

export const scenes = [
  createPhoneScene('phone-info', async (phone, { page, captureScreen }) => {
    await phone.pressText('phone.language.title');
    await captureScreen('interface-language');
    await phone.pressButton('common.back');
    await phone.pressText('phone.about.title');
    await captureScreen('about');
    await phone.pressButton('common.back');
    await phone.pressText('phone.help.title');
    await captureScreen('help');
    await page
      .getByTestId('phone')
      .getByRole('button')
      .nth(T9_ARTICLE_BUTTON_INDEX)
      .click();
    await captureScreen('help-article');
  }),
];
