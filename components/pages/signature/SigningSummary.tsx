import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { InfoRow } from '@/components/common/InfoRow';
import { RowList } from '@/components/common/RowList';
import { DOCUMENT_ICONS } from '@/components/pages/documents/documentDisplay';
import { useDocument } from '@/components/pages/editor/useDocument';
import { OverallResultBanner } from '@/components/pages/ventilation/OverallResultBanner';
import { SPACING } from '@/constants/theme';
import { calculateCostTotals } from '@/domain/costs/totals';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { formatAddress } from '@/domain/format/address';
import { formatLongDate } from '@/domain/format/dates';
import { formatPence } from '@/domain/format/numbers';
import { isBlank } from '@/domain/format/text';
import { listSigningDetails } from '@/domain/signatures/signingDetails';
import type { TemplateText } from '@/domain/templates/schema';

function TextCard({ title, text }: { title: string; text: string }): ReactElement | null {
  if (isBlank(text)) return null;
  return (
    <Card title={title}>
      <AppText variant="detail">{text}</AppText>
    </Card>
  );
}

/** What a signature on the open document covers. */
export function SigningSummary({ template }: { template: TemplateText }): ReactElement {
  const document = useDocument((openDocument) => openDocument);
  const details = listSigningDetails(document);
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
        {details.map(({ label, paragraphs }) => (
          <View key={label}>
            <AppText role="heading" variant="detail" color="textSecondary">
              {label}
            </AppText>
            <View style={styles.paragraphs}>
              {paragraphs.map((paragraph, index) => (
                <AppText key={index}>{paragraph}</AppText>
              ))}
            </View>
          </View>
        ))}
      </Card>
      <TextCard title="Declaration" text={template.wording} />
      <TextCard title="Terms and conditions" text={template.terms} />
    </>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.sm },
});
