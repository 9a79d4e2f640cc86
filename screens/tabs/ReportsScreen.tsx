import type { ReactElement } from 'react';

import { useLogin } from '@/hooks/useSession';
import { ReportPage } from '@/screens/reports/ReportPage';
import { AccountHeader } from '@/screens/tabs/AccountHeader';

export function ReportsScreen(): ReactElement {
  return <ReportPage wearerId={useLogin().userId} header={<AccountHeader title="Reports" />} />;
}
