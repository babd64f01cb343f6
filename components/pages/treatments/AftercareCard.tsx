import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { PhraseField } from '@/components/pages/phrases/PhraseField';
import { isBlank } from '@/domain/format/text';
import { STANDARD_AFTERCARE } from '@/domain/treatments/presets';

export function AftercareCard(): ReactElement | null {
  const aftercare = useDocument(({ certificate }) => certificate.aftercare);
  const isReadOnly = useIsReadOnly();
  const { updateGroup } = useDocumentActions();
  const setAftercare = (text: string): boolean => updateGroup('certificate', { aftercare: text });

  if (isReadOnly && isBlank(aftercare)) return null;

  return (
    <Card title="Aftercare">
      <PhraseField
        label="Advice for the customer"
        category="recommendation"
        placeholder="Drying, decorating and upkeep"
        minLineCount={4}
        isReadOnly={isReadOnly}
        value={aftercare}
        onChangeText={setAftercare}
      />
      {isBlank(aftercare) && (
        <Button
          isCompact
          variant="tonal"
          icon="text-box-plus-outline"
          label="Use standard advice"
          onPress={() => setAftercare(STANDARD_AFTERCARE)}
        />
      )}
    </Card>
  );
}
