import { act, screen } from '@testing-library/react-native';
import { readPairingCode } from '../../../../../test/support/companionScreens';
import {
  enterCode,
  startPhone,
} from '../../../../../test/support/testCompanions';
import {
  createConfiguredWatch,
  pressControls,
  renderWatchApp,
} from '../../../../../test/support/watchApp';
import { PACK_DIRECTORY } from '../../packs/packFiles';
import { addWord } from '../../store/dictionaryThunks';
import { emojiUsed } from '../../store/recentsSlice';
import { selectUserWords } from '../../store/selectors';

jest.useFakeTimers();

async function openHome() {
  const watch = await createConfiguredWatch({ languages: ['en'] });
  watch.store.dispatch(addWord({ text: 'tada', target: 'personal' }));
  watch.store.dispatch(emojiUsed('👍'));
  const { transports } = await renderWatchApp(watch);
  return { ...watch, transports };
}

function eraseEverything() {
  return pressControls('Privacy', 'Erase everything', 'Erase');
}

test('clearing learned data keeps the words that the user added', async () => {
  const { store } = await openHome();

  await pressControls('Privacy', 'Clear learned data', 'Clear');

  expect(store.getState().recents.emojis).toEqual([]);
  expect(selectUserWords(store.getState())).toHaveLength(1);
});

test('clearing learned data reports a failed write', async () => {
  const { conditions } = await openHome();
  conditions.isStorageFull = true;

  await pressControls('Privacy', 'Clear learned data', 'Clear');

  expect(screen.getByText('Couldn’t delete everything')).toBeOnTheScreen();
});

describe('erasing everything', () => {
  test('returns to the first run', async () => {
    await openHome();

    await eraseEverything();

    expect(screen.getByText('Set up Nonet')).toBeOnTheScreen();
  });

  test('leaves no stored word', async () => {
    const { memory } = await openHome();

    await eraseEverything();

    expect([...memory.values.values()].join()).not.toContain('tada');
  });

  test('unpairs the phone', async () => {
    const phone = await startPhone((await openHome()).transports);
    await pressControls(/^Pairing/);
    await act(() => enterCode(phone, readPairingCode()));
    await pressControls('Done');

    await eraseEverything();
    await pressControls('Skip for now');

    expect(screen.getByLabelText('Pairing, No phone paired')).toBeOnTheScreen();
  });
});

describe('a failed erase', () => {
  function failPackRemoval({ fileStorage }) {
    const { removePath } = fileStorage;
    return jest
      .spyOn(fileStorage, 'removePath')
      .mockImplementation(path =>
        path === PACK_DIRECTORY
          ? Promise.reject(new Error('I/O error'))
          : removePath(path),
      );
  }

  test('is reported if the key store fails', async () => {
    const { services } = await openHome();
    jest
      .spyOn(services.secretStorage, 'removeSecret')
      .mockRejectedValue(new Error('key store error'));

    await eraseEverything();

    expect(screen.getByText('Couldn’t delete everything')).toBeOnTheScreen();
  });

  test('is reported if the packs cannot be removed', async () => {
    failPackRemoval((await openHome()).services);

    await eraseEverything();

    expect(screen.getByText('Couldn’t delete everything')).toBeOnTheScreen();
  });

  test('completes on Retry', async () => {
    const { services, memory } = await openHome();
    const removePath = failPackRemoval(services);
    await eraseEverything();
    removePath.mockRestore();

    await pressControls('Retry');

    expect(memory.files.size).toBe(0);
  });
});
