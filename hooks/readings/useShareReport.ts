import { type ReportContents, reportText } from '@/domain/insights/report';
import { useUnits } from '@/hooks/account/useSettings';
import { type Action, useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function useShareReport(): Action<ReportContents> {
  const { shareTextFile } = useServices();
  const units = useUnits();
  return useAction((contents) => {
    const { span, first } = contents.period;
    return shareTextFile(`wristward-${span}-${first}.txt`, reportText(contents, units));
  });
}
