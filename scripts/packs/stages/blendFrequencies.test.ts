import { createWeights } from '../../../test/support/packSources';
import { blendFrequencies } from './blendFrequencies';

test('ranks a word of speech above a slightly more frequent word of writing', () => {
  const written = createWeights({ thus: 0.002, yeah: 0.001 });
  const spoken = createWeights({ yeah: 0.004, whom: 0.0001 });

  const blended = blendFrequencies(written, spoken);

  expect(blended.get('yeah')).toBeGreaterThan(blended.get('thus'));
});

test('keeps a scanning error rare although the subtitles are full of it', () => {
  const blended = blendFrequencies(
    createWeights({ lch: 1e-7 }),
    createWeights({ lch: 1e-3 }),
  );

  expect(blended.get('lch')).toBeLessThan(1e-6);
});

test('keeps the written probability of a contraction that the spoken list splits', () => {
  const blended = blendFrequencies(
    createWeights({ "don't": 0.01 }),
    createWeights({ don: 0.001 }),
  );

  expect(blended.get("don't")).toBeCloseTo(0.01, 6);
});
