import type { ReactElement } from 'react';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { Button } from '@/components/controls/Button';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Card } from '@/components/layout/Card';
import { FooterBar } from '@/components/layout/FooterBar';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/text/AppText';
import { Disclaimer } from '@/components/text/Disclaimer';
import { Value } from '@/components/text/Value';
import { describeMissing, type Measurement } from '@/domain/bracelet/measurement';
import { useMeasureNow } from '@/hooks/useBracelet';
import type { ScreenProps } from '@/navigation/routes';
import { MeasuredRow } from '@/screens/bracelet/MeasuredRow';

function progressOf(measurement: Measurement): { title: string; text: string; canRetry?: boolean } {
  if (measurement.phase === 'connecting') {
    return { title: 'Finding your bracelet', text: 'Keep it close to this phone.' };
  }
  if (measurement.phase === 'measuring') {
    return { title: 'Measuring', text: 'Rest your arm and keep still. It takes up to a minute.' };
  }
  if (measurement.phase === 'unreachable') {
    const text = 'Check that it is charged and close by, and that Bluetooth is on.';
    return { title: 'Your bracelet is out of reach', text, canRetry: true };
  }
  const missing = describeMissing(measurement);
  if (!missing) return { title: 'All done', text: 'Your readings are saved.' };
  return {
    title: 'Some readings are missing',
    text: `${missing} Check that the bracelet sits snugly.`,
    canRetry: true,
  };
}

export function MeasureNowScreen({ navigation }: ScreenProps<'MeasureNow'>): ReactElement {
  const { measurement, measureAgain } = useMeasureNow();
  const { phase, metrics, values, unsupported } = measurement;
  const { title, text, canRetry } = progressOf(measurement);
  const expected = Math.max(metrics.length - unsupported.length, 1);
  const isOver = phase === 'finished' || phase === 'unreachable';
  const tone = canRetry ? 'low' : 'accent';
  useAnnouncement(title);

  return (
    <Page
      header={<PushedHeader title="Measure Now" onBack={navigation.goBack} />}
      footer={
        isOver && (
          <FooterBar>
            <Button label="Done" onPress={navigation.goBack} />
          </FooterBar>
        )
      }
    >
      <Card wash={tone}>
        <ScoreRing
          size={128}
          tone={tone}
          value={values.length}
          max={expected}
          summary={`${values.length} of ${expected} measured`}
        >
          <Value tone={tone} value={`${values.length}/${expected}`} />
        </ScoreRing>
        <AppText centered variant="heading">
          {title}
        </AppText>
        <AppText centered tone="supporting">
          {text}
        </AppText>
        {canRetry && <Button variant="secondary" label="Measure again" onPress={measureAgain} />}
      </Card>
      <Card>
        {metrics.map((metric) => (
          <MeasuredRow
            key={metric}
            metric={metric}
            value={values.find((value) => value.metric === metric)}
            isSupported={!unsupported.includes(metric)}
            isOver={isOver}
          />
        ))}
      </Card>
      <Disclaimer />
    </Page>
  );
}
