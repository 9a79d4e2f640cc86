import type { ReactElement } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import type { SosReceipt } from '@/domain/sos/sosEvent';
import { useLogin } from '@/hooks/useSession';

export function Responders({ receipt }: { receipt: SosReceipt | undefined }): ReactElement[] {
  const { userId } = useLogin();
  return Object.entries(receipt?.responders ?? {}).map(([carerId, name]) => (
    <ListRow
      key={carerId}
      variant="headline"
      icon="walk"
      tone="normal"
      title={carerId === userId ? 'You are on it' : `${name} is on it`}
    />
  ));
}
