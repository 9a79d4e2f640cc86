import { fireEvent, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { FlatList } from 'react-native';

import { paths } from '@/domain/paths';
import type { DaySummary } from '@/domain/readings/daySummary';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { aCarerOf, phoneOf, reconnect, type UserPhone } from '@/tests/support/phones';
import { documentsReadBy } from '@/tests/support/readings/reads';
import { at, june, summaryOf } from '@/tests/support/readings/samples';
import { aWearerWith, onPhone, readingFrame } from '@/tests/support/readings/wearer';
import { admin } from '@/tests/support/server/admin';
import { showApp, type ShownApp } from '@/tests/support/showApp';

const SEVENTY_THEN_HIGH = [
  readingFrame('hr', 70, at('09:00')),
  readingFrame('hr', 130, at('10:00')),
];

function eachMinute(from: string, count: number) {
  return range(count).map((minute) => readingFrame('hr', 70, at(from) + minute * MINUTE_MS));
}

function storeDays({ user }: UserPhone, days: DaySummary[]) {
  return admin.write(
    Object.fromEntries(days.map((each) => [`${paths.days(user.id)}/${each.day}`, each])),
  );
}

// The list draws only the rows near the screen, so they cannot be counted there.
function expectRows(app: ShownApp, count: number) {
  return waitFor(() => expect(app.UNSAFE_getByType(FlatList).props.data.length).toBe(count));
}

describe('Metric Detail', () => {
  test('gives the figures of the period chosen by its arrows and switch', async () => {
    const yesterday = readingFrame('hr', 55, at('09:00', june(9)));
    const app = showApp(await aWearerWith(yesterday, ...SEVENTY_THEN_HIGH));

    await app.press(/^Heart rate: /);
    await app.findByLabelText('Average: 100');
    await app.press('Previous period');
    await app.findByLabelText('Average: 55');
    await app.press('Week', 'radio');

    expect(await app.findByLabelText('Average: 85')).toBeOnTheScreen();
  });

  test('draws no line across the time that the bracelet was off', async () => {
    const app = showApp(await aWearerWith(...eachMinute('08:00', 11), ...eachMinute('11:00', 11)));

    await app.press(/^Heart rate: /);

    expect(await app.findAllByTestId('chart-segment')).toHaveLength(2);
  });

  test('on a new phone fetches a week’s rows a page at a time', async () => {
    const { user } = await aWearerWith(...eachMinute('08:00', 60));
    const app = showApp(await phoneOf(user, { startAt: at('12:00', june(11)) }));
    await app.press(/^Heart rate: /);
    await app.press('Week', 'radio');
    await expectRows(app, 50);

    fireEvent(app.UNSAFE_getByType(FlatList), 'endReached');

    await expectRows(app, 60);
  });

  async function expectOnlySeventy(app: ShownApp) {
    expect(await app.findByLabelText('Maximum: 70')).toBeOnTheScreen();
    await app.press('Back');
    expect(await app.findByLabelText(/^Heart rate: 70 bpm/)).toBeOnTheScreen();
  }

  test('deleting offline corrects the card and figures, and later the carer’s too', async () => {
    const wearer = await aWearerWith(...SEVENTY_THEN_HIGH);
    const carerApp = showApp(await aCarerOf(wearer));
    await carerApp.press('Walter');
    await carerApp.press(/^Heart rate: 130/);
    await carerApp.findByLabelText('Maximum: 130');
    wearer.network.goOffline();
    const app = showApp(wearer);

    await app.press(/^Heart rate: 130/);
    await app.press(/^Delete 130 bpm/);
    await app.press('Delete');

    await expectOnlySeventy(app);
    await reconnect(wearer);
    await expectOnlySeventy(carerApp);
  });

  describe('open on a carer’s phone', () => {
    async function watchingAnHour() {
      const wearer = await aWearerWith(...eachMinute('08:00', 60));
      const app = showApp(await aCarerOf(wearer));
      await app.press('Walter');
      await app.press(/^Heart rate: /);
      await expectRows(app, 60);
      return { wearer, app };
    }

    test('gains a new reading without fetching the whole day again', async () => {
      const { wearer, app } = await watchingAnHour();

      const documents = await documentsReadBy(() => {
        wearer.bracelet.sendReading('hr', 80);
        return expectRows(app, 61);
      });

      expect(documents.filter((path) => path.includes('/readings/')).length).toBeLessThan(60);
    });

    test('loses an early reading that the wearer deletes', async () => {
      const { wearer, app } = await watchingAnHour();
      const [earliest] = await onPhone(wearer, 'hr');

      await wearer.account().readings.remove(earliest!);

      await expectRows(app, 59);
    });
  });
});

test('Heart Check explains its trend with the two averages behind it', async () => {
  const wearer = await aWearerWith(readingFrame('hr', 66, at('09:00')));
  await storeDays(
    wearer,
    range(1, 6).map((date) => summaryOf(june(date), date < 4 ? 60 : 66)),
  );
  const app = showApp(wearer);

  await app.findByText('Rising');
  await app.press('About Heart Check');

  expect(await app.findByText(/66\.0 bpm.*60\.0 bpm.*up 10\.0 %/)).toBeOnTheScreen();
});

test('Activity shows today’s totals', async () => {
  const today = [readingFrame('steps', 4400, at('11:00')), readingFrame('kcal', 180, at('11:00'))];
  const app = showApp(await aWearerWith(...today));

  await app.press('Activity', 'tab');

  expect(await app.findByLabelText('Distance: 3.3 km')).toBeOnTheScreen();
  expect(app.getByLabelText('Calories: 180 kcal')).toBeOnTheScreen();
});

test('Activity has no bar for a day without steps', async () => {
  const app = showApp(await aWearerWith(readingFrame('steps', 6000, at('20:00', june(8)))));

  await app.press('Activity', 'tab');

  expect(await app.findByLabelText(/Monday: 6,000 steps. Tuesday: no reading/)).toBeOnTheScreen();
});

describe('Sleep', () => {
  async function afterWakingAt(time: number) {
    const stages = { deep: 95, light: 250, rem: 87, awake: 21 };
    const app = showApp(
      await aWearerWith({ ...readingFrame('sleep', 82, time), value2: 432, stages }),
    );
    await app.press('Activity', 'tab');
    await app.press('Sleep', 'radio');
    return app;
  }

  test('shows last night’s score, duration and stages', async () => {
    const app = await afterWakingAt(at('07:00'));

    expect(await app.findByLabelText('Sleep score 82 of 100')).toBeOnTheScreen();
    expect(app.getByText('7 h 12 min')).toBeOnTheScreen();
    expect(app.getByLabelText('Deep: 1 h 35 min')).toBeOnTheScreen();
  });

  test('does not show an older night as last night', async () => {
    const app = await afterWakingAt(at('07:00') - DAY_MS);

    expect(await app.findByText('No sleep recorded for last night')).toBeOnTheScreen();
  });
});

test('Wellbeing goes by today’s readings alone', async () => {
  const oldMood = readingFrame('mood', 30, at('20:00', june(9)));
  const app = showApp(await aWearerWith(oldMood, readingFrame('fatigue', 75, at('11:00'))));

  await app.press('Wellbeing', 'tab');

  expect(await app.findByLabelText('Mood: no reading today')).toBeOnTheScreen();
  expect(app.getByText(/^Because your/)).toHaveTextContent(/fatigue score was 75 of 100, 1 h ago/);
});

describe('a report', () => {
  test('is shared as a text file', async () => {
    const wearer = await aWearerWith(...SEVENTY_THEN_HIGH);
    const app = showApp(wearer);

    await app.press('Reports', 'tab');
    await app.press('Share report');

    await waitFor(() => expect(wearer.sharing.files).toHaveLength(1));
    expect(wearer.sharing.files[0]?.text).toMatch(
      /1 out of range\.\s+Heart rate\s+Average: 100 bpm/,
    );
  });

  test('made offline says that it may lack readings, on screen and in its text', async () => {
    const wearer = await aWearerWith(...SEVENTY_THEN_HIGH);
    wearer.network.goOffline();
    const app = showApp(wearer);

    await app.press('Reports', 'tab');
    await app.findByText(/offline, so some readings may be missing/);
    await app.press('Share report');

    await waitFor(() => expect(wearer.sharing.files[0]?.text).toContain('Made while offline'));
  });
});

test.each([
  ['the Monthly report', 'Reports', 'tab', 'Monthly', 0],
  ['a Month chart', /^Heart rate: /, 'button', 'Month', 50],
] as const)(
  'with 43,200 heart rates, %s reads at most 35 documents for its figures',
  async (_view, entry, role, month, rowsInList) => {
    const { user } = await aWearerWith(...eachMinute('08:00', 100));
    const newPhone = await phoneOf(user, { startAt: at('23:59', june(30)) });
    const rates = range(1440).map((minute) => 60 + (minute % 40));
    const aDay = summaryOf(june(1), ...rates);
    await storeDays(
      newPhone,
      range(1, 31).map((date) => ({ ...aDay, day: june(date) })),
    );
    const app = showApp(newPhone);
    await app.press(entry, role);
    await app.findByLabelText('Average: 79.5');

    const documents = await documentsReadBy(async () => {
      await app.press(month, 'radio');
      await app.findAllByLabelText('Readings: 43,200');
    });

    expect(documents).toContain(`${paths.days(user.id)}/${june(1)}`);
    expect(documents.length - rowsInList).toBeLessThanOrEqual(35);
  },
);
