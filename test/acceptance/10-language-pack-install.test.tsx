import { selectEnabledLanguageCodes } from '../../apps/watch/src/store/selectors';
import {
  getWatchScreen,
  renderPairedApps,
  waitForTransfer,
} from '../support/bothApps';
import { getPhoneScreen, pressOnPhone } from '../support/phoneApp';
import { createConfiguredWatch, pressControls } from '../support/watchApp';

jest.useFakeTimers();

async function installPolishFromPhone() {
  const watch = await createConfiguredWatch({ languages: ['en'] });
  const { phone } = await renderPairedApps(watch);
  await pressControls('Done');
  const jobStates = new Set<string>();
  phone.runtime.companion.state.subscribe(({ jobs }) =>
    jobs.forEach(job => jobStates.add(job.state)),
  );
  await pressOnPhone('Language packs', 'Install Polski');
  await waitForTransfer();
  return { watch, jobStates };
}

test('the job that installs Polish goes through its states to done', async () => {
  const { jobStates } = await installPolishFromPhone();

  expect([...jobStates]).toEqual(['queued', 'sending', 'verifying', 'done']);
  expect(
    getPhoneScreen().getByLabelText('Polski is installed'),
  ).toBeOnTheScreen();
});

test('Polish appears enabled on the watch', async () => {
  const { watch } = await installPolishFromPhone();

  expect(getWatchScreen().getByText('English, Polski')).toBeOnTheScreen();
  expect(selectEnabledLanguageCodes(watch.store.getState())).toEqual([
    'en',
    'pl',
  ]);
});
