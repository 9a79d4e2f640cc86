import type { Steps } from '@/dev/screenshots/phone';

/** Makes an account of its own and deletes it again, so that every run starts from nothing. */
export const NEWCOMER: Steps = {
  signIn: ({ see }) => see('Create an account'),
  async signInOffline({ press, setFault, type }) {
    await setFault('offline', true);
    await type('Email', 'margaret@example.com');
    await type('Password', 'a long password');
    await press('Sign in');
  },
  async emailedCode({ press, see, setFault }) {
    await setFault('offline', false);
    await press('Email me a code instead');
    await see('Send code');
  },
  async emailedCodeSent({ press, see, type }) {
    await type('Email', `margaret.${Date.now()}@example.com`);
    await press('Send code');
    await see('Check your email');
  },
  async signUpRefused({ press }) {
    await press('Back');
    await press('Create an account');
    await press('Create account');
  },
  async pairDevice({ press, see, type }) {
    await type('Your name', 'Margaret Featherstonehaugh');
    await type('Email', `margaret.${Date.now()}@example.com`);
    await type('Password', 'a long password');
    await press('Create account');
    await see('Wristward Band');
  },
  async pairWithBluetoothOff({ see, setFault }) {
    await setFault('bluetoothOff', true);
    await see('Bluetooth is off');
  },
  async pairWithoutPermission({ see, setFault }) {
    await setFault('permissionDenied', true);
    await setFault('bluetoothOff', false);
    await see('Bluetooth permission is needed');
  },
  async dashboardEmpty({ page, press, see }) {
    // A reload clears the faults.
    await page.reload();
    await press(/^Wristward Band/);
    await see('No readings yet');
  },
  activityEmpty: ({ press }) => press('Activity', 'tab'),
  sleepEmpty: ({ press }) => press('Sleep', 'radio'),
  wellbeingEmpty: ({ press }) => press('Wellbeing', 'tab'),
  reportEmpty: ({ press }) => press('Reports', 'tab'),
  weCareUnconfirmed: ({ press }) => press('WeCare', 'tab'),
  confirmEmail: ({ press }) => press('Confirm my email'),
  async notificationsEmpty({ press }) {
    await press('Back');
    await press('Notifications');
  },
  async deleteAccount({ press }) {
    await press('Back');
    await press('Settings');
    await press('Delete account');
  },
  async accountDeleted({ press, see }) {
    await press('Continue');
    await press('Delete for good');
    await see('Create an account');
  },
};
