import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Page } from '@/components/layout/Page';
import { Disclaimer } from '@/components/text/Disclaimer';
import { useLogin } from '@/hooks/useSession';
import { MovementSection } from '@/screens/activity/MovementSection';
import { SleepSection } from '@/screens/activity/SleepSection';
import { AccountHeader } from '@/screens/tabs/AccountHeader';

const SECTIONS = [
  { value: 'activity', label: 'Activity' },
  { value: 'sleep', label: 'Sleep' },
];

export function ActivityScreen(): ReactElement {
  const { userId } = useLogin();
  const [section, setSection] = useState('activity');

  return (
    <Page
      header={<AccountHeader title="Activity" />}
      pinned={
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'sleep' ? (
        <SleepSection wearerId={userId} />
      ) : (
        <MovementSection wearerId={userId} />
      )}
      <Disclaimer />
    </Page>
  );
}
