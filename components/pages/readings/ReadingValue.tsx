import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { formatReadingValue } from '@/domain/moisture/bands';
import type { Reading } from '@/domain/moisture/schema';
import { SCALE_UNITS } from '@/domain/readings/formatReading';

export function ReadingValue({ reading }: { reading: Reading }): ReactElement {
  return (
    <AppText variant="title" align="right">
      {formatReadingValue(reading)}
      <AppText variant="caption" color="textSecondary">
        {` ${SCALE_UNITS[reading.scale]}`}
      </AppText>
    </AppText>
  );
}
