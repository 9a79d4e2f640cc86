import { figuresByDay, figuresOf } from '@/domain/insights/figures';
import { june, summaryOf } from '@/tests/support/readings/samples';

test('the average is over readings, not over daily averages', () => {
  const days = [summaryOf(june(9), 60, 60, 60), summaryOf(june(10), 100)];

  expect(figuresOf(days, 'hr')).toMatchObject({ count: 4, mean: { value: 70 } });
});

test('the two numbers of blood pressure are worked out apart', () => {
  const day = summaryOf(
    june(10),
    { metric: 'bp', value: 110, value2: 90 },
    { metric: 'bp', value: 130, value2: 70 },
  );

  expect(figuresOf([day], 'bp')).toMatchObject({
    min: { value: 110, value2: 70 },
    mean: { value: 120, value2: 80 },
    max: { value: 130, value2: 90 },
  });
});

test('a day without the metric is left out of its trend', () => {
  const days = [summaryOf(june(9), { metric: 'rr', value: 15 }), summaryOf(june(10), 70)];

  expect(figuresByDay(days, 'hr')).toMatchObject([{ day: june(10) }]);
});
