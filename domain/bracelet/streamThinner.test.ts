import { createStreamThinner } from '@/domain/bracelet/streamThinner';
import type { Metric } from '@/domain/metrics';
import type { Status } from '@/domain/readings/reading';
import { at } from '@/tests/support/readings/samples';

function value(time: string, status: Status = 'normal', metric: Metric = 'hr') {
  return { metric, status, takenAt: at(time) };
}

function keptTimes(...values: ReturnType<typeof value>[]) {
  return values.map(createStreamThinner()).filter(Boolean);
}

test('only the first value in a clock minute is kept', () => {
  expect(keptTimes(value('12:00:00'), value('12:00:59'))).toEqual([at('12:00:00')]);
});

test('the next clock minute begins afresh, however soon it comes', () => {
  expect(keptTimes(value('12:00:59'), value('12:01:00'))).toEqual([at('12:00:59'), at('12:01:00')]);
});

test('a spike between normal values is kept', () => {
  expect(keptTimes(value('12:00:00'), value('12:00:01', 'high'), value('12:00:02'))).toEqual([
    at('12:00:00'),
    at('12:00:01'),
  ]);
});

test('a spike in the same burst as a normal value gets a time of its own', () => {
  expect(keptTimes(value('12:00'), value('12:00', 'high'))).toEqual([at('12:00'), at('12:00') + 1]);
});

test('each metric is thinned by itself', () => {
  expect(keptTimes(value('12:00'), value('12:00', 'normal', 'spo2'))).toEqual([
    at('12:00'),
    at('12:00'),
  ]);
});
