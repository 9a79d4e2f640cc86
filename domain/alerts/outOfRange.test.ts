import { alertFor, isLate, textOnDelivery, outOfRangeText } from '@/domain/alerts/outOfRange';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { anAlert, aReading, NOON } from '@/tests/support/server/records';

const HIGH = aReading('walter', { value: 130, status: 'high' });

test('a normal reading makes no Alert', () => {
  expect(alertFor(aReading('walter'), NOON, 'km')).toBeUndefined();
});

test('a reading’s Alert has the same id whenever it is raised', () => {
  expect(alertFor(HIGH, NOON + HOUR_MS, 'km')?.id).toBe(anAlert('walter', HIGH).id);
});

describe('a reading', () => {
  test('exactly 15 minutes old on arrival is not late', () => {
    expect(isLate({ takenAt: NOON, createdAt: NOON + 15 * MINUTE_MS })).toBe(false);
  });

  test('just over 15 minutes old on arrival is late', () => {
    expect(isLate({ takenAt: NOON, createdAt: NOON + 15 * MINUTE_MS + 1 })).toBe(true);
  });

  test('from a clock that runs ahead is not late', () => {
    expect(isLate({ takenAt: NOON + HOUR_MS, createdAt: NOON })).toBe(false);
  });
});

describe('an Alert’s text', () => {
  test('names a high reading with its unit', () => {
    expect(anAlert('walter').text).toBe('High heart rate: 130 bpm');
  });

  test('names a low reading with its unit', () => {
    const alert = anAlert('walter', { metric: 'spo2', value: 88, status: 'low' });

    expect(alert.text).toBe('Low blood oxygen: 88 %');
  });

  test('gives both numbers of a blood pressure, and its caveat', () => {
    const alert = anAlert('walter', { metric: 'bp', value: 160, value2: 95 });

    expect(alert.text).toBe('High blood pressure: 160/95 mmHg (estimate, not a diagnosis)');
  });

  test('gives a distance in the wearer’s units', () => {
    const reading = aReading('walter', { metric: 'distance', value: 16.09344, status: 'high' });

    expect(alertFor(reading, NOON, 'miles')?.text).toBe('High distance: 10 miles');
  });

  test('names the wearer to a carer', () => {
    const text = outOfRangeText(anAlert('walter'), 'km', 'Walter');

    expect(text).toBe('High heart rate for Walter: 130 bpm');
  });

  test('says when a late reading was taken, by the wearer’s clock', () => {
    const alert = alertFor(HIGH, NOON + 3 * HOUR_MS, 'km');

    expect(alert?.text).toBe('High heart rate: 130 bpm, taken at 12:00 on 10 Jun');
  });

  test('is unchanged when it is delivered within 15 minutes', () => {
    const alert = anAlert('walter');

    expect(textOnDelivery(alert, NOON + 15 * MINUTE_MS)).toBe(alert.text);
  });

  test('gains the reading’s age when it is delivered later', () => {
    const text = textOnDelivery(anAlert('walter'), NOON + 16 * MINUTE_MS);

    expect(text).toBe('High heart rate: 130 bpm, 16 min ago');
  });

  test('gains no age if it already says when the reading was taken', () => {
    const late = { ...anAlert('walter'), createdAt: NOON + HOUR_MS };

    expect(textOnDelivery(late, NOON + 3 * HOUR_MS)).toBe(late.text);
  });
});
