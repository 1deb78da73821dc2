import { WATCH_SCREENS } from '../../../dev/fakes/fakeWatch';
import { computeKeyboardLayout } from './keyboardLayout';

test('the bottom row is taller on a round screen than on a square one', () => {
  const screen = WATCH_SCREENS['round-192'];

  const roundLayout = computeKeyboardLayout(screen);
  const squareLayout = computeKeyboardLayout({ ...screen, shape: 'square' });

  expect(roundLayout.keys.space.height).toBeGreaterThan(
    squareLayout.keys.space.height,
  );
});
