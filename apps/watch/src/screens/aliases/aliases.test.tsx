import { screen } from '@testing-library/react-native';
import { longPressKey, spellText } from '../../../../../test/support/keyboard';
import {
  createConfiguredWatch,
  fillField,
  pressControls,
  renderWatchApp,
  submitText,
  swipeBack,
} from '../../../../../test/support/watchApp';
import { saveAlias } from '../../store/dictionaryThunks';

jest.useFakeTimers();

async function openAliases(replacement = 'On my way!') {
  const watch = await createConfiguredWatch();
  watch.store.dispatch(saveAlias({ trigger: 'omw', replacement }));
  await renderWatchApp(watch);
  await pressControls(/^Aliases/);
}

async function appendDigitToReplacement() {
  await pressControls(/^Replacement/);
  longPressKey('7');
  await submitText();
}

test('lists a new alias', async () => {
  await openAliases();
  await pressControls('Add');
  await fillField('Shortcut', 'w');
  await appendDigitToReplacement();

  await pressControls('Save');

  expect(screen.getByLabelText('w, 7')).toBeOnTheScreen();
});

test('replaces an edited alias', async () => {
  await openAliases();
  await pressControls(/^omw/);
  await fillField(/^Shortcut/, 'a');

  await pressControls('Save');

  expect(screen.getByLabelText(/On my way!$/)).toHaveAccessibleName(
    'omwa, On my way!',
  );
});

test('deletes an alias after a confirmation', async () => {
  await openAliases();

  await pressControls(/^omw/, 'Delete', 'Delete');

  expect(screen.getByText('No aliases yet')).toBeOnTheScreen();
});

test('keeps a replacement that is too long, and names the limit', async () => {
  await openAliases('a'.repeat(200));
  await pressControls(/^omw/);
  await appendDigitToReplacement();

  await pressControls('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 200 characters/);
  expect(screen.getByText(/^a{200}7$/)).toBeOnTheScreen();
});

describe('leaving a form with typed text', () => {
  beforeEach(async () => {
    await openAliases();
    await pressControls('Add', 'Shortcut');
    spellText('ta');
    await pressControls('Back');
    await swipeBack('AliasForm');
  });

  test('keeps the text on Cancel', async () => {
    await pressControls('Cancel');

    expect(screen.getByLabelText('Shortcut, ta')).toBeOnTheScreen();
  });

  test('returns to the list on Discard', async () => {
    await pressControls('Discard');

    expect(screen.getByRole('heading', { name: 'Aliases' })).toBeOnTheScreen();
  });
});
