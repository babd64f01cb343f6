import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/showToast';
import { TextField } from '@/components/common/TextField';
import { useFormValues } from '@/components/common/useFormValues';
import { useServices } from '@/components/hooks/useServices';
import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { DOCUMENT_TYPES, type DocumentType } from '@/domain/document/documentTypes';
import { DEFAULT_TEMPLATES } from '@/domain/templates/defaultTemplates';
import type { TemplateText } from '@/domain/templates/schema';
import { useGetTemplateQuery } from '@/services/redux/queries';

interface TemplateFormProps {
  type: DocumentType;
  template: TemplateText;
}

function TemplateForm({ type, template }: TemplateFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { catalog } = useServices();
  const { values, updateValues, hasChanges } = useFormValues(template);
  const isDefault = isEqual(values, DEFAULT_TEMPLATES[type]);

  async function saveTemplate(): Promise<void> {
    if (isDefault) await catalog.deleteItem('template', type);
    else await catalog.saveItem({ kind: 'template', value: { id: type, ...values } });
    showToast({ message: 'Wording and terms saved', tone: 'success' });
  }

  function resetTemplate(): void {
    updateValues(DEFAULT_TEMPLATES[type]);
    showToast({
      message: 'Standard text restored. Save to keep it',
      action: { label: 'Undo', onPress: () => updateValues(values) },
    });
  }

  return (
    <FormScreen
      title={DOCUMENT_TYPES[type].label}
      subtitle="Wording and terms"
      action={
        <Button variant="text" label="Reset" isDisabled={isDefault} onPress={resetTemplate} />
      }
      hasChanges={hasChanges}
      onSave={saveTemplate}
      secondaryAction={{
        label: 'Preview',
        onPress: () => navigation.navigate('TemplatePreview', { type, ...values }),
      }}
    >
      <Card title="Wording" subtitle="The statement above the signatures.">
        <TextField
          label="Wording"
          isLabelHidden
          multiline
          minLineCount={6}
          value={values.wording}
          onChangeText={(wording) => updateValues({ wording })}
        />
      </Card>
      <Card title="Terms and conditions" subtitle="Printed at the end. Leave blank for none.">
        <TextField
          label="Terms and conditions"
          isLabelHidden
          multiline
          minLineCount={12}
          value={values.terms}
          onChangeText={(terms) => updateValues({ terms })}
        />
      </Card>
    </FormScreen>
  );
}

export function TemplateEditorScreen({ type }: { type: DocumentType }): ReactElement {
  const query = useGetTemplateQuery(type);

  return (
    <QueryScreen title={DOCUMENT_TYPES[type].label} query={query}>
      {(template) => <TemplateForm type={type} template={template} />}
    </QueryScreen>
  );
}
