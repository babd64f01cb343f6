import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { DOCUMENT_ICONS } from '@/components/pages/documents/documentDisplay';
import {
  DOCUMENT_TYPES,
  type DocumentType,
  documentTypeSchema,
} from '@/domain/document/documentTypes';
import { DEFAULT_TEMPLATES } from '@/domain/templates/defaultTemplates';
import { useGetTemplateQuery } from '@/services/redux/queries';

function TemplateRow({ type }: { type: DocumentType }): ReactElement {
  const navigation = useAppNavigation();
  const { data: template } = useGetTemplateQuery(type);
  const isDefault = isEqual(template, DEFAULT_TEMPLATES[type]);

  return (
    <ListRow
      icon={DOCUMENT_ICONS[type]}
      title={DOCUMENT_TYPES[type].label}
      subtitle={template && (isDefault ? 'Standard wording' : 'Your own wording')}
      onPress={() => navigation.navigate('TemplateEditor', { type })}
    />
  );
}

export function TemplatesScreen(): ReactElement {
  return (
    <DetailScreen title="Wording and terms">
      <Card>
        <RowList>
          {documentTypeSchema.options.map((type) => (
            <TemplateRow key={type} type={type} />
          ))}
        </RowList>
      </Card>
      <Banner
        title="Make the terms your own"
        detail="The standard text is a starting point, so check that it suits your business. Documents that are issued, or signed by the customer, keep the text they had."
      />
    </DetailScreen>
  );
}
