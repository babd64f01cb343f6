import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { InfoRow } from '@/components/common/InfoRow';
import { RowList } from '@/components/common/RowList';
import { DOCUMENT_ICONS } from '@/components/pages/documents/documentDisplay';
import { useDocument } from '@/components/pages/editor/useDocument';
import { OverallResultBanner } from '@/components/pages/ventilation/OverallResultBanner';
import { calculateCostTotals } from '@/domain/costs/totals';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { formatAddress } from '@/domain/format/address';
import { formatLongDate } from '@/domain/format/dates';
import { formatPence } from '@/domain/format/numbers';
import { listSigningSections } from '@/domain/signatures/signingSections';
import type { TemplateText } from '@/domain/templates/schema';
import { SigningSectionCard } from './SigningSectionCard';

/** What a signature on the open document covers. */
export function SigningSummary({ template }: { template: TemplateText }): ReactElement {
  const document = useDocument((openDocument) => openDocument);
  const { totalPence, vatPence } = calculateCostTotals(document);

  return (
    <>
      <Card>
        <RowList>
          <InfoRow
            icon={DOCUMENT_ICONS[document.type]}
            title={DOCUMENT_TYPES[document.type].reportTitle}
            text={`${document.reference} · ${formatLongDate(document.inspectionDate)}`}
          />
        </RowList>
        <DetailRow label="Property" value={formatAddress(document)} />
        {document.type === 'ventCert' && <OverallResultBanner />}
        {document.costLines.length > 0 && (
          <View accessible>
            <AppText variant="detail" color="textSecondary">
              {vatPence > 0 ? 'Estimated total, including VAT' : 'Estimated total'}
            </AppText>
            <AppText variant="headline">{formatPence(totalPence)}</AppText>
          </View>
        )}
      </Card>
      {listSigningSections(document, template).map((section) => (
        <SigningSectionCard key={section.title} {...section} />
      ))}
    </>
  );
}
