import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/common/Banner';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import { formatDocumentTitle } from '@/domain/document/reference';
import { formatAddress } from '@/domain/format/address';
import type { DocumentSummary } from '@/services/database/documentListRepository';
import { DeleteDocumentSheet } from './DeleteDocumentSheet';
import { DuplicateDocumentSheet } from './DuplicateDocumentSheet';

interface DocumentMenuProps {
  document: DocumentSummary;
  onClose(): void;
  onDuplicated(documentId: string): void;
}

/** The actions of a long-pressed document, and their confirmations. Open while mounted. */
export function DocumentMenu({ document, onClose, onDuplicated }: DocumentMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'duplicate' | 'delete'>('menu');

  return (
    <>
      <Sheet
        isOpen={openSheet === 'menu'}
        onClose={onClose}
        title={formatDocumentTitle(document)}
        subtitle={formatAddress(document)}
      >
        {document.hasDuplicateReference && (
          <Banner
            tone="warning"
            title="Two issued documents have this reference"
            detail="They were issued on different devices. Both are kept."
          />
        )}
        <RowList>
          <ListRow
            icon="content-copy"
            title="Duplicate"
            hasChevron={false}
            onPress={() => setOpenSheet('duplicate')}
          />
          <ListRow
            icon="trash-can-outline"
            iconTone="error"
            title="Delete"
            titleColor="error"
            hasChevron={false}
            onPress={() => setOpenSheet('delete')}
          />
        </RowList>
      </Sheet>
      <DuplicateDocumentSheet
        isOpen={openSheet === 'duplicate'}
        onClose={onClose}
        document={document}
        onDuplicated={onDuplicated}
      />
      <DeleteDocumentSheet isOpen={openSheet === 'delete'} onClose={onClose} document={document} />
    </>
  );
}
