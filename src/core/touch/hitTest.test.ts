import fc from 'fast-check';
import { WATCH_SCREENS } from '../../../dev/fakes/fakeWatch';
import { findTouchTarget, getIconCenter } from './hitTest';
import {
  computeKeyboardLayout,
  getRectCenter,
  GRID_KEY_IDS,
} from './keyboardLayout';

const GUARDED_KEYS = ['action', 'translate', 'mic', 'settings'];

function containsPoint({ left, top, width, height }, { x, y }) {
  return x >= left && x < left + width && y >= top && y < top + height;
}

/** Integrates a Gaussian tap on each of keys 1-9, out to five standard deviations. */
function computeStrayTapRate(layout, isWordPending) {
  const step = 0.2;
  const offsets = Array.from(
    { length: 10 / step },
    (_, index) => (index + 0.5) * step - 5,
  );
  let rate = 0;
  for (const key of GRID_KEY_IDS) {
    const center = getRectCenter(layout.keys[key]);
    for (const xOffset of offsets) {
      for (const yOffset of offsets) {
        const x = center.x + xOffset * (1.44 / 30.5) * layout.screen.width;
        const y = center.y + yOffset * (1.24 / 30.5) * layout.screen.height;
        if (
          GUARDED_KEYS.includes(
            findTouchTarget(layout, { x, y }, isWordPending),
          )
        ) {
          rate +=
            (Math.exp(-(xOffset ** 2 + yOffset ** 2) / 2) * step ** 2) /
            (2 * Math.PI);
        }
      }
    }
  }
  return rate / GRID_KEY_IDS.length;
}

describe.each(Object.entries(WATCH_SCREENS))(
  'on the screen %s',
  (_, screen) => {
    const layout = computeKeyboardLayout(screen);
    const keyIds = Object.keys(layout.keys);

    test('every point hits the one cell that contains it, or a letter key’s guard margin', () => {
      // The offset keeps points off the borders, where rounding decides.
      const fraction = fc.nat(999).map(value => (value + 0.123) / 1000);

      fc.assert(
        fc.property(fraction, fraction, fc.boolean(), (x, y, isWordPending) => {
          const point = { x: x * screen.width, y: y * screen.height };
          const cells = keyIds.filter(key =>
            containsPoint(layout.keys[key], point),
          );
          const isAboveKeys = point.y < layout.grid.top;
          const guardKeys = GUARDED_KEYS.includes(cells[0])
            ? ['4', '6', '7', '9']
            : [];

          const target = findTouchTarget(layout, point, isWordPending);

          expect(cells).toHaveLength(isAboveKeys ? 0 : 1);
          expect(
            isAboveKeys ? ['preview', 'strip'] : [...cells, ...guardKeys],
          ).toContain(target);
        }),
        { seed: 9, numRuns: 500 },
      );
    });

    test.each([false, true])(
      'fewer than 1 in 5,000 noisy taps hit a guarded key (pending word: %s)',
      isWordPending => {
        expect(computeStrayTapRate(layout, isWordPending)).toBeLessThan(
          1 / 5000,
        );
      },
    );

    test('every icon hits its key while a word is pending', () => {
      const targets = keyIds.map(key =>
        findTouchTarget(layout, getIconCenter(layout, key), true),
      );

      expect(targets).toEqual(keyIds);
    });

    test('the guard margin is wider while a word is pending', () => {
      const point = {
        x: 0.908 * screen.width,
        y: getRectCenter(layout.keys[9]).y,
      };

      expect(findTouchTarget(layout, point, false)).toBe('action');
      expect(findTouchTarget(layout, point, true)).toBe('9');
    });
  },
);
