import { replayLines } from './replayLines';

async function replayScenarios(...scenarios) {
  const results = [];
  const lines = scenarios.map(scenario =>
    JSON.stringify({ languages: ['en'], steps: [], ...scenario }),
  );
  await replayLines(`${lines.join('\r\n')}\r\n`, line =>
    results.push(JSON.parse(line)),
  );
  return results;
}

test('writes one snapshot per step and ignores unknown fields', async () => {
  const steps = [
    { tapKeys: '4663', note: 'good' },
    { selectCandidate: 'HOME' },
    { setText: 'see' },
  ];

  const [snapshots] = await replayScenarios({
    name: 'example',
    text: 'so ',
    steps,
  });

  expect(snapshots).toMatchObject([
    {
      text: 'so good',
      candidates: expect.arrayContaining(['good', 'home']),
      highlightedIndex: 0,
    },
    { text: 'so home', highlightedIndex: null },
    { text: 'see', candidates: [] },
  ]);
});

test('runs each scenario on a fresh install', async () => {
  const steps = [{ tapKeys: '9999' }];

  const [[first], [second]] = await replayScenarios(
    { personalWords: ['zyxw'], steps },
    { steps },
  );

  expect(first.candidates).toContain('zyxw');
  expect(second.candidates).not.toContain('zyxw');
});

test('scales touch samples to the screen', async () => {
  const touchSamples = [
    [0.265, 0.344, 0],
    [0.5, 0.492, 150],
    [0.735, 0.64, 300],
  ];

  const [[snapshot]] = await replayScenarios({
    mode: 'numeric',
    steps: [{ touchSamples }],
  });

  expect(snapshot.text).toBe('159');
});

test('ignores the selection of a missing candidate', async () => {
  const [[before, after]] = await replayScenarios({
    steps: [{ tapKeys: '4663' }, { selectCandidate: 'zebra' }],
  });

  expect(after).toEqual(before);
});

test.each([
  [{ languages: undefined }, 'languages'],
  [{ languages: ['xx'] }, 'languages[0]'],
  [{ steps: [{ tapKeys: '4a' }] }, 'steps[0].tapKeys'],
  [{ steps: [{ pressKey: 'enter' }] }, 'steps[0].pressKey'],
  [{ steps: [{ tap: '4' }] }, 'steps[0]'],
  [{ personalWords: ['two words'] }, 'personalWords[0]'],
  [{ aliases: { xd: 'xD', XD: 'xD' } }, 'aliases.XD'],
])(
  'names the line and field of the malformed scenario %j',
  async (scenario, fieldPath) => {
    await expect(replayScenarios({}, scenario)).rejects.toThrow(
      `line 2: ${fieldPath}: `,
    );
  },
);

test('names a line that is not JSON', async () => {
  await expect(replayLines('\n{', jest.fn())).rejects.toThrow('line 2: ');
});
