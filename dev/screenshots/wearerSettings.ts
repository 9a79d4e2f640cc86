import type { Steps } from '@/dev/screenshots/phone';

export const WEARER_SETTINGS: Steps = {
  async settings({ press, setFault }) {
    await setFault('bluetoothOff', false);
    await press('Settings');
  },
  limits: ({ press }) => press(/^Limits/),
  async limitsRefused({ press, type }) {
    await type('Heart rate low', '100');
    await type('Heart rate high', '80');
    await press('Save');
  },
  discardChanges: ({ press }) => press('Back'),
  async scheduler({ press }) {
    await press('Discard');
    await press(/^Scheduler/);
  },
  async sosSetup({ press }) {
    await press('Back');
    await press(/^SOS Setup/);
  },
  async contactRefused({ press, type }) {
    await press('Add a contact');
    await type('Name', 'Ann Lee');
    await type('Phone number', '020 7946 0123');
    await press('Save contact');
  },
  async profile({ press }) {
    await press('Close');
    await press('Discard');
    await press('Back');
    await press(/^Profile/);
  },
  async password({ press }) {
    await press('Back');
    await press(/^Password/);
  },
  async signOut({ press, see }) {
    await press('Back');
    await press('Sign out');
    await see('Sign out?');
  },
  settingsAccount: ({ press }) => press('Cancel'),
};
