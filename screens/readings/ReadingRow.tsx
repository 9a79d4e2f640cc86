import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { StatusBadge } from '@/components/feedback/StatusBadge';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { describeWhen, formatWithUnit } from '@/domain/readings/format';
import type { Reading } from '@/domain/readings/reading';
import { useUnits } from '@/hooks/account/useSettings';

interface ReadingRowProps {
  reading: Reading;
  /** Left out for a carer. */
  onDelete?: (reading: Reading) => void;
}

export const ReadingRow = memo(function ReadingRow({
  reading,
  onDelete,
}: ReadingRowProps): ReactElement {
  const value = formatWithUnit(reading, useUnits());
  const when = describeWhen(reading);

  return (
    <Card>
      <ListRow
        variant="value"
        title={value}
        detail={when}
        trailing={
          <Row>
            <StatusBadge status={reading.status} />
            {onDelete && (
              <IconButton
                plain
                tone="quiet"
                icon="trash-outline"
                label={`Delete ${value}, ${when}`}
                onPress={() => onDelete(reading)}
              />
            )}
          </Row>
        }
      />
    </Card>
  );
});
