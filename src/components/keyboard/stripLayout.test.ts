import { computeScrollOffset, computeStripLayout } from './stripLayout';

const OPTIONS = { width: 170, maxFontSize: 14, fontScale: 1 };

function layOutWords(...words) {
  return computeStripLayout(
    words.map(text => ({ kind: 'word', text })),
    OPTIONS,
  );
}

test('three short words fill the strip at full size', () => {
  const { fontSize, chipWidths } = layOutWords('I', 'The', 'What', 'You');

  expect(fontSize).toBe(14);
  expect(chipWidths[0] + chipWidths[1] + chipWidths[2]).toBeCloseTo(170);
});

test('three longer words shrink until they fit', () => {
  const { fontSize, chipWidths } = layOutWords('season', 'reason', 'second');

  expect(fontSize).toBeLessThan(14);
  expect(computeScrollOffset(chipWidths, 2, 170)).toBe(0);
});

test('words that do not fit at 11 sp scroll', () => {
  const { fontSize, chipWidths } = layOutWords(
    'information',
    'informative',
    'informational',
  );

  expect(fontSize).toBe(11);
  expect(computeScrollOffset(chipWidths, 2, 170)).toBeGreaterThan(0);
});

test('the scroll offset aligns a later chip with the right edge', () => {
  expect(computeScrollOffset([60, 60, 50, 40, 40], 3, 170)).toBe(40);
});
