import { DEFAULT_PREFERENCES } from '@/domain/account/user';
import { sosMessage, templateSchema } from '@/domain/sos/sosMessage';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { anSosEvent, aReading, NOON } from '@/tests/support/server/records';

const heartRate = aReading('walter', { value: 72, takenAt: NOON - 30 * MINUTE_MS });

function fill(sosTemplate: string, circumstances?: Partial<Parameters<typeof sosMessage>[1]>) {
  const event = anSosEvent('walter');
  return sosMessage({ sosTemplate, units: 'km' }, { event, now: NOON, ...circumstances });
}

describe('in the message', () => {
  test('{time} is when the SOS began, with the date and zone', () => {
    expect(fill('{time}', { now: NOON + HOUR_MS })).toBe('12:00 on 10 Jun (UTC+01:00)');
  });

  test('{time} names a zone that is a half hour off and west of UTC', () => {
    const event = { createdAt: NOON, utcOffsetMin: -150 };

    expect(fill('{time}', { event })).toBe('08:30 on 10 Jun (UTC-02:30)');
  });

  test('{value} is the reading that set off the SOS', () => {
    const trigger = { metric: 'spo2', value: 85 } as const;

    expect(fill('{value}', { trigger, heartRate })).toBe('blood oxygen 85 %');
  });

  test('{value} gives a blood pressure with its caveat', () => {
    const trigger = { metric: 'bp', value: 190, value2: 110 } as const;

    expect(fill('{value}', { trigger })).toContain('190/110 mmHg (estimate, not a diagnosis)');
  });

  test('{value} is otherwise the latest heart rate with its age', () => {
    expect(fill('{value}', { heartRate })).toBe('heart rate 72 bpm, 30 min ago');
  });

  test('{value} says so when there is no reading', () => {
    expect(fill('{value}')).toBe('no recent reading');
  });

  test('every placeholder is filled, whatever its case and spacing', () => {
    expect(fill('{Value}, { VALUE }')).toBe('no recent reading, no recent reading');
  });
});

describe('a template', () => {
  test('is accepted as it comes by default', () => {
    const { sosTemplate } = DEFAULT_PREFERENCES;

    expect(templateSchema.parse(sosTemplate)).toBe(sosTemplate);
  });

  test('of blank lines is refused', () => {
    expect(() => templateSchema.parse(' \n ')).toThrow('Write the message');
  });

  test.each(['Help {name}', 'Help at {time'])('"%s" is refused for its brackets', (typed) => {
    expect(() => templateSchema.parse(typed)).toThrow('Only {time} and {value}');
  });

  test('of 300 characters is accepted', () => {
    expect(templateSchema.parse('a'.repeat(300))).toHaveLength(300);
  });

  test('of 301 characters is refused', () => {
    expect(() => templateSchema.parse('a'.repeat(301))).toThrow('at most 300');
  });
});
