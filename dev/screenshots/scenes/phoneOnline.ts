import { selectServiceFault } from '../../../e2e/support/onlineControls';
import { SAMPLE_ENDPOINTS } from '../../fakes/sampleEndpoints';
import { createPhoneScene } from '../phoneScene';

export const scenes = [
  createPhoneScene('online-phone', async (phone, { page, captureScreen }) => {
    await phone.pressText('online.title');
    await captureScreen('online-empty');
    await phone.pressText('online.services.correction');
    await phone.pressButton('online.phone.save');
    await captureScreen('online-form-errors');
    await phone.pressButton('common.back');

    await phone.pressText('online.services.speech');
    await captureScreen('online-form');
    await phone.fillField('online.form.key', SAMPLE_ENDPOINTS.speech.key);
    await selectServiceFault(page, 'rejectedKey');
    await phone.pressButton('online.phone.test');
    await phone.getText('online.errors.rejectedKey').waitFor();
    await captureScreen('online-test-failed');
    await selectServiceFault(page, 'none');
    await phone.pressButton('online.phone.test');
    await phone.getText('online.phone.testPassed').waitFor();
    await captureScreen('online-test-passed');
    await phone.pressButton('online.phone.save');
    await captureScreen('online-pending');

    await phone.pressButton('common.back');
    await phone.pairWithWatch();
    await phone.pressText('online.title');
    await captureScreen('online-sent');
    await phone.pressText('online.services.speech');
    await phone.pressButton('common.delete');
    await captureScreen('online-delete');
  }),
];
