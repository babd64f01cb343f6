import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/TextField';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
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
      {isReadOnly ? (
        <AppText selectable>{aftercare}</AppText>
      ) : (
        <TextField
          label="Aftercare"
          isLabelHidden
          multiline
          placeholder="Drying, decorating and upkeep"
          value={aftercare}
          onChangeText={setAftercare}
        />
      )}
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
