import { createWeights } from '../../../test/support/packSources';
import { restoreJoinedWords } from './restoreJoinedWords';

const FREQUENCIES = createWeights({
  j: 0.02,
  ai: 0.01,
  "d'or": 0.001,
  d: 0.02,
  or: 0.002,
});

test('moves probability from a part to the joined word that it mostly occurs in', () => {
  const restored = restoreJoinedWords(
    FREQUENCIES,
    createWeights({ "j'ai": 900, ai: 100 }),
  );

  expect(restored.get("j'ai")).toBeCloseTo(0.009, 3);
  expect(restored.get('ai')).toBeCloseTo(0.001, 3);
});

test('changes nothing for a joined word that is already listed', () => {
  expect(
    restoreJoinedWords(FREQUENCIES, createWeights({ "d'or": 900 })),
  ).toEqual(FREQUENCIES);
});

test('ignores a joined word with an unknown part', () => {
  expect(
    restoreJoinedWords(FREQUENCIES, createWeights({ 'ai-xq': 900 })),
  ).toEqual(FREQUENCIES);
});
