import { LOGINS } from '@/dev/logins';
import type { Steps } from '@/dev/screenshots/phone';
import { DAY_MS } from '@/domain/time/durations';

const THE_WEARER = new RegExp(`^${LOGINS.wearer.name}`);

export const CARER: Steps = {
  async weCare({ signIn, see }) {
    await signIn(LOGINS.carer);
    await see('Last synced');
  },
  followedDashboard: ({ press }) => press(THE_WEARER),
  followedSteps: ({ press }) => press(/^Steps:/),
  async followedReport({ press }) {
    await press('Back');
    await press('See reports');
  },
  async dashboardUnpaired({ press }) {
    await press('Back');
    await press('Back');
    await press('Dashboard', 'tab');
  },
  // The wearer declines this on his walk.
  async invitationSent({ press, see, type }) {
    await press('WeCare', 'tab');
    await press('My carers', 'radio');
    await type('Their email', LOGINS.wearer.email);
    await press('Send invitation');
    await see('Pending');
  },
};

export const CARER_ANSWERING: Steps = {
  async weCareDuringSos({ press, see }) {
    await press('People I follow', 'radio');
    await see('has called for help');
  },
  async followedSos({ press, see }) {
    await press('Open SOS');
    await see('I’m on it');
  },
  async followedSosAnswered({ press, see }) {
    await press('I’m on it');
    await see('You are on it');
  },
};

export const CARER_DAYS_LATER: Steps = {
  async carerNotifications({ press }) {
    await press('Back');
    await press(/^Notifications/);
  },
  async weCareGoneQuiet({ page, press, see }) {
    await page.clock.setFixedTime(Date.now() + 2 * DAY_MS);
    await press('Back');
    await see('Gone quiet');
  },
  async followedGoneQuietOffline({ press, see, setFault }) {
    await setFault('offline', true);
    await press(THE_WEARER);
    await see('may be out of date');
  },
};
