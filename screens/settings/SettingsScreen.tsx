import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/controls/ToggleRow';
import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { ListRow } from '@/components/layout/ListRow';
import { Page } from '@/components/layout/Page';
import { countOf } from '@/domain/numberText';
import { useSettings, useSettingsChanges } from '@/hooks/account/useSettings';
import { useLogin } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { BraceletCard } from '@/screens/settings/BraceletCard';
import { DeleteAccountRow } from '@/screens/settings/DeleteAccountRow';
import { SignOutButton } from '@/screens/settings/SignOutButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { email, isProven } = useLogin();
  const { preferences, schedule, contacts } = useSettings((settings) => settings);
  const { saveProfile } = useSettingsChanges();

  return (
    <Page header={<PushedHeader title="Settings" subtitle={email} onBack={navigation.goBack} />}>
      <Card wash="accent" label="Keeping watch" icon="shield-checkmark">
        <ListRow
          icon="options"
          title="Limits"
          detail="When a reading raises an alert"
          onPress={() => navigation.navigate('Limits')}
        />
        <ListRow
          icon="timer"
          title="Scheduler"
          detail={schedule.enabled ? `Every ${schedule.intervalMin} min` : 'Off'}
          onPress={() => navigation.navigate('Scheduler')}
        />
        <ListRow
          icon="call"
          title="SOS Setup"
          detail={countOf(contacts.length, 'contact')}
          onPress={() => navigation.navigate('SosSetup')}
        />
      </Card>
      <BraceletCard />
      <Card label="As a carer" icon="people">
        <ToggleRow
          title="Email me out-of-range alerts"
          detail="SOS and gone-quiet emails are always sent."
          value={preferences.emailOutOfRange}
          onChange={(emailOutOfRange) => saveProfile({ emailOutOfRange })}
        />
      </Card>
      <Card label="Account" icon="person">
        <ListRow
          icon="person-circle"
          title="Profile"
          detail="Name, units and stride"
          onPress={() => navigation.navigate('Profile')}
        />
        {!isProven && (
          <ListRow
            icon="mail"
            title="Confirm email"
            detail="Needed for WeCare"
            onPress={() => navigation.navigate('ConfirmEmail')}
          />
        )}
        <ListRow
          icon="key"
          title="Password"
          detail="Set a new one"
          onPress={() => navigation.navigate('Password')}
        />
        <SignOutButton />
      </Card>
      <Card>
        <DeleteAccountRow />
      </Card>
    </Page>
  );
}
