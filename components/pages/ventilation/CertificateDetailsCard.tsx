import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { SelectField } from '@/components/common/SelectField';
import { TextField } from '@/components/common/TextField';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { listOptions } from '@/domain/primitives';
import { VENTILATION_PURPOSE_LABELS } from '@/domain/ventilation/schema';

export function CertificateDetailsCard(): ReactElement {
  const { purpose, standard } = useDocument(({ ventilation }) =>
    pick(ventilation, ['purpose', 'standard']),
  );
  const isReadOnly = useIsReadOnly();
  const { updateGroup } = useDocumentActions();

  if (isReadOnly) {
    return (
      <Card title="Certificate">
        <DetailRow label="Purpose" value={VENTILATION_PURPOSE_LABELS[purpose]} />
        <DetailRow label="Rates from" value={standard} />
      </Card>
    );
  }

  return (
    <Card title="Certificate">
      <SelectField
        label="Purpose"
        options={listOptions(VENTILATION_PURPOSE_LABELS)}
        value={purpose}
        onChange={(value) => updateGroup('ventilation', { purpose: value })}
      />
      <TextField
        label="Rates from"
        hint="The preset rates are for homes in England, 2021 edition. For another standard, name it here and type each required rate."
        value={standard}
        onChangeText={(text) => updateGroup('ventilation', { standard: text })}
      />
    </Card>
  );
}
