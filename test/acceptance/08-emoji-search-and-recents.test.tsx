import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  openPanel,
  renderKeyboard,
  spellText,
  tapKey,
} from '../support/keyboard';

jest.useFakeTimers();

test('the first result for "heart" inserts the red heart and adds it to Recent', async () => {
  const { getText } = await renderKeyboard();
  await openPanel(() => tapKey('emoji'));
  expect(screen.getByTestId('emoji-recents')).toHaveTextContent('None yet');

  fireEvent.press(screen.getByLabelText('Search'));
  spellText('heart');
  const [firstResult] = within(
    screen.getByTestId('emoji-results'),
  ).getAllByRole('button');
  fireEvent.press(firstResult);

  expect(getText()).toBe('❤️');
  expect(screen.getByTestId('emoji-recents')).toHaveTextContent('❤️');
});
