import { useMemo, useState } from 'react';

import { type Day, shiftDay } from '@/domain/time/day';
import {
  describePeriod,
  includesDay,
  type Period,
  periodAround,
  type Span,
} from '@/domain/time/period';
import { useToday } from '@/hooks/readings/useWearer';

interface PeriodChoice {
  period: Period;
  setSpan(span: Span): void;
  stepper: { label: string; hasNext: boolean; onPrevious(): void; onNext(): void };
}

/** The period that a screen shows. The current one moves on by itself at the wearer's midnight. */
export function usePeriod(wearerId: string, firstSpan: Span, firstDay?: Day): PeriodChoice {
  const today = useToday(wearerId);
  const [span, setSpan] = useState(firstSpan);
  const [chosenDay, setChosenDay] = useState(firstDay);
  const day = chosenDay ?? today;
  const period = useMemo(() => periodAround(day, span), [day, span]);

  function stepTo(next: Day): void {
    setChosenDay(includesDay(periodAround(next, span), today) ? undefined : next);
  }

  return {
    period,
    setSpan,
    stepper: {
      label: describePeriod(period),
      hasNext: period.last < today,
      onPrevious: () => stepTo(shiftDay(period.first, -1)),
      onNext: () => stepTo(shiftDay(period.last, 1)),
    },
  };
}
