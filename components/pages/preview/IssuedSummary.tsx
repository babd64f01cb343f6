import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { SPACING } from '@/constants/theme';
import type { Document, IssuedPdf } from '@/domain/document/schema';
import { formatAddress } from '@/domain/format/address';
import { formatFileSize } from '@/domain/format/numbers';
import { formatCount } from '@/domain/format/text';
import { formatPdfFileName } from '@/services/report/delivery';

export function IssuedSummary({
  document,
  pdf,
}: {
  document: Document;
  pdf: IssuedPdf;
}): ReactElement {
  const navigation = useAppNavigation();

  return (
    <ScrollContent>
      <View style={styles.confirmation}>
        <IconTile icon="check" tone="success" size={88} isRound />
        <AppText role="heading" variant="headline" align="center" style={styles.title}>
          {`${document.reference} issued`}
        </AppText>
        <AppText
          variant="detail"
          color="textSecondary"
          align="center"
          numberOfLines={3}
          style={styles.address}
        >
          {formatAddress(document)}
        </AppText>
      </View>
      <Card>
        <RowList>
          <ListRow
            icon="file-pdf-box"
            title={formatPdfFileName(document)}
            subtitle={`${formatCount(pdf.pageCount, 'page')} · ${formatFileSize(pdf.sizeBytes)}`}
            onPress={() => navigation.navigate('Preview', { documentId: document.id })}
          />
        </RowList>
      </Card>
      <AppText variant="detail" color="textSecondary" align="center">
        This document is now locked. Use Revise to change it.
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  confirmation: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  title: { marginTop: SPACING.md },
  address: { alignSelf: 'stretch' },
});
