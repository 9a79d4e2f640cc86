import type { ReactElement } from 'react';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { Button } from '@/components/controls/Button';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Card } from '@/components/layout/Card';
import { FooterBar } from '@/components/layout/FooterBar';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/text/AppText';
import { ShadedText } from '@/components/text/ShadedText';
import { countOf } from '@/domain/numberText';
import { COUNTDOWN_SECONDS, type SosEvent } from '@/domain/sos/sosEvent';
import { SECOND_MS } from '@/domain/time/durations';
import { useClock } from '@/hooks/useClock';
import { useSos } from '@/hooks/useSos';
import { useIsCramped } from '@/theme/layout';

const CAUSES: Record<SosEvent['cause'], string> = {
  manual: 'You pressed SOS.',
  bracelet: 'SOS was pressed on your bracelet.',
  threshold: 'A reading was outside your limits.',
};

export function SosCountdown({ event }: { event: SosEvent }): ReactElement {
  const { cancel } = useSos();
  const secondsLeft = useClock(
    (now) => Math.max(0, Math.ceil((event.deadline - now) / SECOND_MS)),
    SECOND_MS / 4,
  );
  const ringSize = useIsCramped() ? 180 : 260;
  useAnnouncement(`Calling for help in ${COUNTDOWN_SECONDS} seconds. Cancel is at the bottom.`);

  return (
    <Page
      centered
      footer={
        <FooterBar>
          <Button large icon="close" label="Cancel" onPress={cancel} />
        </FooterBar>
      }
    >
      <Card wash="high">
        <ShadedText centered variant="title" tone="high">
          Calling for help
        </ShadedText>
        <ScoreRing
          tone="high"
          size={ringSize}
          value={secondsLeft}
          max={COUNTDOWN_SECONDS}
          summary={`${countOf(secondsLeft, 'second')} left`}
        >
          <AppText variant="countdown" tone="high">
            {secondsLeft}
          </AppText>
        </ScoreRing>
        <AppText centered variant="button">
          {CAUSES[event.cause]}
        </AppText>
        <AppText centered tone="supporting">
          At zero, Wristward alerts your carers and opens a text to your contacts.
        </AppText>
      </Card>
    </Page>
  );
}
