import { WATCH_SCREENS } from '../../../../dev/fakes/fakeWatch';
import { computeRimKeyframes } from './rimGeometry';

const SCREEN = WATCH_SCREENS['round-192'];

test.each([1, 52, 600])(
  'the keyframes of a %d dp row ascend, as interpolation requires',
  height => {
    const offsets = computeRimKeyframes(SCREEN, { top: 300, height }).map(
      ({ scrollOffset }) => scrollOffset,
    );

    expect(offsets).toEqual(
      [...offsets].sort((first, second) => first - second),
    );
  },
);

test('a row has its full size near the centre and is smaller at both edges', () => {
  const scales = computeRimKeyframes(SCREEN, { top: 300, height: 52 }).map(
    ({ scale }) => scale,
  );

  expect(scales[scales.length / 2]).toBe(1);
  expect(scales[0]).toBeLessThan(0.7);
  expect(scales.at(-1)).toBeLessThan(0.7);
});
