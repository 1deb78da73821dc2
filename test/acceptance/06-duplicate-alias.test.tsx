import { screen } from '@testing-library/react-native';
import { saveAlias } from '../../apps/watch/src/store/dictionaryThunks';
import { spellText, tapKey } from '../support/keyboard';
import {
  createConfiguredWatch,
  pressControls,
  renderWatchApp,
  submitText,
} from '../support/watchApp';

jest.useFakeTimers();

test('the trigger "XD" is rejected with a message when "xd" exists, and stays in its field', async () => {
  const watch = await createConfiguredWatch();
  watch.store.dispatch(saveAlias({ trigger: 'xd', replacement: 'xD' }));
  await renderWatchApp(watch);
  await pressControls(/^Aliases/, 'Add', 'Shortcut');
  tapKey('shift');
  tapKey('shift');
  spellText('xd');
  await submitText();

  await pressControls('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This shortcut already exists.',
  );
  expect(screen.getByLabelText('Shortcut, XD')).toBeOnTheScreen();
  expect(watch.store.getState().aliases.entries).toMatchObject([
    { trigger: 'xd', replacement: 'xD' },
  ]);
});
