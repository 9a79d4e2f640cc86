import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { isFailure } from '@/domain/failure';
import type { Action } from '@/hooks/useAction';

interface SubmitButtonProps {
  label: string;
  action: Pick<Action, 'isBusy' | 'failure'>;
  onPress: () => void;
}

/** A form's main button, under the reason its last try failed. */
export function SubmitButton({
  label,
  action: { isBusy, failure },
  onPress,
}: SubmitButtonProps): ReactElement {
  const isWorthRetrying = isFailure(failure, 'timeout', 'unreachable', 'mailDown');
  return (
    <>
      {failure && <Notice tone="high" text={failure.message} />}
      <Button label={isWorthRetrying ? 'Retry' : label} busy={isBusy} onPress={onPress} />
    </>
  );
}
