import { screen } from '@testing-library/react-native';
import {
  addWord,
  saveAlias,
} from '../../apps/watch/src/store/dictionaryThunks';
import {
  getWatchScreen,
  renderBothApps,
  renderPairedApps,
  waitForTransfer,
} from '../support/bothApps';
import { readPairingCode } from '../support/companionScreens';
import {
  getPhoneScreen,
  pressOnPhone,
  submitPairingCode,
} from '../support/phoneApp';
import {
  createConfiguredWatch,
  pressControls,
  swipeBack,
} from '../support/watchApp';

const WORDS = ['parkrun', 'hangry', 'Späti', 'żółw', 'Okonomiyaki'];
const ALIASES = [
  { trigger: 'omw', replacement: 'On my way!' },
  { trigger: 'xd', replacement: 'xD' },
];

jest.useFakeTimers();

test('a backup restores 5 words and 2 aliases to a reinstalled watch', async () => {
  const watch = await createConfiguredWatch();
  WORDS.forEach(text =>
    watch.store.dispatch(addWord({ text, target: 'personal' })),
  );
  ALIASES.forEach(alias => watch.store.dispatch(saveAlias(alias)));
  const { transports, phone } = await renderPairedApps(watch);

  await pressOnPhone('Backup', 'Download dictionary from watch');
  await screen.unmountAsync();
  await renderBothApps(transports, phone, await createConfiguredWatch());
  await pressOnPhone('Not connected', 'Pair a new watch');
  await submitPairingCode(readPairingCode());
  await pressOnPhone('Done', 'Back');
  await pressControls('Done');
  await pressOnPhone('Backup', 'Restore to watch', 'Restore');
  await waitForTransfer();

  expect(getPhoneScreen().getByLabelText('Words added: 5')).toBeOnTheScreen();
  await pressControls('Dictionary, 5 words');
  WORDS.forEach(text =>
    expect(getWatchScreen().getByText(text)).toBeOnTheScreen(),
  );
  await swipeBack('Dictionary');
  await pressControls('Aliases, 2 aliases');
  ALIASES.forEach(({ replacement }) =>
    expect(getWatchScreen().getByText(replacement)).toBeOnTheScreen(),
  );
});
