import { addTallies, statsOf, tallyOf } from '@/domain/readings/tally';

const normal = (value: number) => ({ value, status: 'normal' }) as const;
const HIGH = { value: 130, status: 'high' } as const;

test('a tally gives the count, extremes and mean of its readings', () => {
  const { values } = tallyOf([100, 97.5, 97.5, 9].map(normal), 1);

  expect(statsOf(values)).toEqual({ count: 4, min: 9, max: 100, mean: 76 });
});

test('deleting the highest reading brings the maximum down', () => {
  const { values } = addTallies([tallyOf([normal(70), HIGH], 1), tallyOf([HIGH], -1)]);

  expect(statsOf(values)?.max).toBe(70);
});

test('a deleted reading is no longer counted as out of range', () => {
  expect(addTallies([tallyOf([HIGH, HIGH], 1), tallyOf([HIGH], -1)]).outOfRange).toBe(1);
});

test('deleting the only reading leaves no figures, rather than zeros', () => {
  const { values } = addTallies([tallyOf([HIGH], 1), tallyOf([HIGH], -1)]);

  expect(statsOf(values)).toBeUndefined();
});
