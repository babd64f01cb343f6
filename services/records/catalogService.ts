import type { DocumentType } from '@/domain/document/documentTypes';
import type { RecordValue, StoredRecord } from '@/domain/records/schema';
import { DEFAULT_TEMPLATES } from '@/domain/templates/defaultTemplates';
import type { TemplateText } from '@/domain/templates/schema';
import { deleteRecord, listCatalogValues, writeRecord } from '@/services/database/recordRepository';
import type { ServiceContext } from '@/services/serviceContext';

type ItemKind = 'equipment' | 'template' | 'phrase' | 'priceItem';

/** The reusable items that documents draw on. */
export interface CatalogService {
  listItems<Kind extends ItemKind>(kind: Kind): Promise<RecordValue<Kind>[]>;
  saveItem(record: Extract<StoredRecord, { kind: ItemKind }>): Promise<void>;
  /** Deleting a template resets it to the default. Equipment is archived instead of deleted. */
  deleteItem(kind: Exclude<ItemKind, 'equipment'>, id: string): Promise<void>;
  getTemplate(type: DocumentType): Promise<TemplateText>;
}

export function createCatalogService({ database }: ServiceContext): CatalogService {
  const listItems: CatalogService['listItems'] = (kind) =>
    database.runQuery((orm) => listCatalogValues(orm, kind));

  return {
    listItems,
    saveItem: (record) =>
      database.runTransaction((transaction) => writeRecord(transaction, record)),
    deleteItem: (kind, id) =>
      database.runTransaction((transaction) => deleteRecord(transaction, { kind, id })),
    async getTemplate(type) {
      const templates = await listItems('template');
      const { wording, terms } = templates.find(({ id }) => id === type) ?? DEFAULT_TEMPLATES[type];
      return { wording, terms };
    },
  };
}
