import { screen } from '@testing-library/react-native';
import {
  createConfiguredWatch,
  pressControls,
  renderWatchApp,
} from '../../../../../test/support/watchApp';
import { saveDiacriticMap } from '../../store/dictionaryThunks';

jest.useFakeTimers();

async function openEnglishKey3(characters: string[]) {
  const watch = await createConfiguredWatch({ languages: ['en'] });
  watch.store.dispatch(
    saveDiacriticMap({ languageCode: 'en', digit: '3', characters }),
  );
  await renderWatchApp(watch);
  await pressControls(/^Diacritics/, /^English/, /^Key 3/);
  return {
    getCharacters: () =>
      watch.store.getState().diacritics.entries[0].characters,
  };
}

test('a tap on an added character removes it', async () => {
  const { getCharacters } = await openEnglishKey3(['é', 'è']);

  await pressControls('é');

  expect(getCharacters()).toEqual(['è']);
});

test('Order moves a character forward in the cycle', async () => {
  const { getCharacters } = await openEnglishKey3(['é', 'è']);

  await pressControls(/^Order/, 'Move up, è');

  expect(getCharacters()).toEqual(['è', 'é']);
});

test('a character past the limit gets a message', async () => {
  await openEnglishKey3([...'αβγδεζηθικλμνξοπρστυ']);

  await pressControls('é');

  expect(screen.getByText(/up to 20 characters/)).toBeOnTheScreen();
});
