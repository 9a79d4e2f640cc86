import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { useLogin } from '@/hooks/useSession';
import { useStackNavigation } from '@/navigation/routes';
import { useInviteForm } from '@/screens/care/InviteCard';
import { MyCarers } from '@/screens/care/MyCarers';
import { PeopleIFollow } from '@/screens/care/PeopleIFollow';
import { AccountHeader } from '@/screens/tabs/AccountHeader';

const SECTIONS = [
  { value: 'following', label: 'People I follow' },
  { value: 'carers', label: 'My carers' },
];

export function WeCareScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { email, isProven } = useLogin();
  const [section, setSection] = useState('following');
  const inviteForm = useInviteForm();
  const header = <AccountHeader title="WeCare" />;

  if (!isProven) {
    return (
      <Page header={header}>
        <Card wash="accent">
          <EmptyState
            icon="shield-checkmark-outline"
            title="First, confirm your email"
            text={`Readings are private. Before you invite a carer or see your invitations, we check that ${email} is yours.`}
          >
            <Button label="Confirm my email" onPress={() => navigation.navigate('ConfirmEmail')} />
          </EmptyState>
        </Card>
      </Page>
    );
  }

  return (
    <Page
      header={header}
      pinned={
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'carers' ? <MyCarers inviteForm={inviteForm} /> : <PeopleIFollow />}
    </Page>
  );
}
