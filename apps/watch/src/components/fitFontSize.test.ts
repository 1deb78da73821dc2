import { estimateTextWidth } from '../../../../src/components/textWidth';
import { fitFontSize } from './fitFontSize';

const MAX_WIDTH = 100;

test.each(['', 'Help', 'Install it from your phone'])(
  'keeps the size of "%s", which fits or wraps between words',
  text => {
    expect(fitFontSize(text, 14, MAX_WIDTH)).toBe(14);
  },
);

test('shrinks text that is slightly too wide to one line', () => {
  const fontSize = fitFontSize('Nonet aktivieren', 14, MAX_WIDTH);

  expect(estimateTextWidth('Nonet aktivieren', fontSize)).toBeLessThan(
    MAX_WIDTH,
  );
});

test('shrinks wrapped text until its longest word fits', () => {
  const fontSize = fitFontSize('Gespeicherte Daten', 18, MAX_WIDTH);

  expect(estimateTextWidth('Gespeicherte', fontSize)).toBeLessThan(MAX_WIDTH);
});

test('shrinks no further than 11 dp', () => {
  expect(fitFontSize('a'.repeat(48), 14, MAX_WIDTH)).toBe(11);
});
