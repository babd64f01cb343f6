import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { Touchable } from '@/components/common/Touchable';
import { formatMakeAndModel } from '@/domain/equipment/formatEquipmentName';
import { formatFanName } from '@/domain/ventilation/formatAirflow';
import { hasTerminalList, isContinuousSystem } from '@/domain/ventilation/requiredRates';
import { getFanResult } from '@/domain/ventilation/results';
import { FAN_SYSTEM_LABELS, INSTALL_TYPE_LABELS, type Fan } from '@/domain/ventilation/schema';
import { AirflowResultChip } from './AirflowResultChip';
import { TerminalResult } from './TerminalResult';

interface FanCardProps {
  fan: Fan;
  onEdit?(fan: Fan): void;
}

export const FanCard = memo(function FanCard({ fan, onEdit }: FanCardProps): ReactElement {
  const productName = formatMakeAndModel(fan);
  const card = (
    <Card>
      <RowList>
        <ListRow
          icon="fan"
          title={formatFanName(fan)}
          subtitle={`${FAN_SYSTEM_LABELS[fan.system]} · ${INSTALL_TYPE_LABELS[fan.installType].toLowerCase()}`}
          trailing={<AirflowResultChip result={getFanResult(fan)} />}
        >
          {productName !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {productName}
            </AppText>
          )}
        </ListRow>
      </RowList>
      {fan.airflowReadings.map((terminal) => (
        <TerminalResult
          key={terminal.id}
          terminal={terminal}
          isContinuous={isContinuousSystem(fan.system)}
          hasHeading={hasTerminalList(fan)}
        />
      ))}
    </Card>
  );

  return onEdit ? <Touchable onPress={() => onEdit(fan)}>{card}</Touchable> : card;
});
