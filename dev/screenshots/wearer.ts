import { LOGINS } from '@/dev/logins';
import type { Steps } from '@/dev/screenshots/phone';

export const WEARER: Steps = {
  async dashboard({ signIn, see }) {
    await signIn(LOGINS.wearer);
    await see('Resting heart rate is');
  },
  heartCheckExplained: ({ press }) => press('About Heart Check'),
  async heartRate({ press, see }) {
    await press('Close');
    await press(/^Heart rate:/);
    await see('Minimum');
  },
  chartCallout: ({ page }) => page.getByRole('img', { name: 'Heart rate chart' }).click(),
  deleteReading: ({ press }) => press(/^Delete \d/),
  async bloodPressureWeek({ press, see }) {
    await press('Cancel');
    await press('Back');
    await press(/^Blood pressure:/);
    await press('Week', 'radio');
    await see('Minimum');
  },
  async dashboardEnd({ page, press }) {
    await press('Back');
    await page.getByRole('button', { name: /^Fatigue:/ }).scrollIntoViewIfNeeded();
  },
  activity: ({ press }) => press('Activity', 'tab'),
  sleep: ({ press }) => press('Sleep', 'radio'),
  wellbeing: ({ press }) => press('Wellbeing', 'tab'),
  reportWeekly: ({ press }) => press('Reports', 'tab'),
  reportDaily: ({ press }) => press('Daily', 'radio'),
  async reportMonthly({ press }) {
    await press('Monthly', 'radio');
    await press('Previous period');
  },
  async reportOffline({ press, setFault }) {
    await setFault('offline', true);
    await press('Previous period');
  },
  async invitation({ press, see, setFault }) {
    await setFault('offline', false);
    await press('WeCare', 'tab');
    await see('Decline');
  },
  async myCarers({ press, see }) {
    await press('Decline');
    await see('You follow nobody yet');
    await press('My carers', 'radio');
  },
  revoke: ({ press }) => press(`Revoke ${LOGINS.carer.name}`),
  async notifications({ press }) {
    await press('Cancel');
    await press(/^Notifications/);
  },
  async measuring({ page, press, see }) {
    await press('Back');
    await press('Dashboard', 'tab');
    await page.evaluate(() => wristwardDev.withhold('uv'));
    await press('Measure now');
    await see('4/5');
  },
  measuredInPart: ({ see }) => see('Some readings are missing'),
  async measured({ page, press, see }) {
    await page.evaluate(() => wristwardDev.withhold());
    await press('Measure again');
    await see('All done');
  },
  async dashboardInTrouble({ page, press, see, setFault }) {
    await press('Done');
    await page.evaluate(() => {
      wristwardDev.bracelet.sendReading('hr', 130);
      wristwardDev.bracelet.sendReading('spo2', 90);
    });
    await see(/^130$/);
    await setFault('bluetoothOff', true);
    await page.getByText('Hello').scrollIntoViewIfNeeded();
  },
};

export const WEARER_CALLING: Steps = {
  async sosCountdown({ hold, press, setFault }) {
    await press('Back');
    await setFault('smsUnavailable', true);
    await setFault('offline', true);
    await hold('SOS');
  },
  sosOffline: ({ see }) => see('Waiting for a connection'),
  async sosOutcome({ see, setFault }) {
    await setFault('offline', false);
    await see('Your carers have been told');
  },
};

export const WEARER_RECOVERED: Steps = {
  sosAnswered: ({ see }) => see('is on it'),
  sosOver: ({ press }) => press('I’m OK'),
  // Also leaves normal readings for the next run to start from.
  async dashboardRecovered({ press }) {
    await press('Close');
    await press('Measure now');
    await press('Done');
  },
};
