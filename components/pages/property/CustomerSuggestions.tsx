import type { ReactElement } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { useDocumentFields, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { joinParts } from '@/domain/format/text';
import type { DocumentSummary } from '@/services/database/documentListRepository';
import { useFindCustomersQuery } from '@/services/redux/queries';

const MIN_NAME_LENGTH = 2;

/** Offers the contact details of earlier customers whose name matches the one being typed. */
export function CustomerSuggestions({ onSelect }: { onSelect(): void }): ReactElement | null {
  const { id, customerName } = useDocumentFields('id', 'customerName');
  const { getDocument, updateFields } = useDocumentActions();
  const isHidden = useIsReadOnly() || customerName.trim().length < MIN_NAME_LENGTH;
  const { data: customers = [] } = useFindCustomersQuery(
    { name: customerName, excludedId: id },
    { skip: isHidden },
  );

  function selectCustomer(customer: DocumentSummary): void {
    const typed = getDocument();
    updateFields({
      customerName: customer.customerName,
      customerPhone: customer.customerPhone || typed.customerPhone,
      customerEmail: customer.customerEmail || typed.customerEmail,
    });
    onSelect();
  }

  if (isHidden || customers.length === 0) return null;

  return (
    <RowList>
      {customers.map((customer) => (
        <ListRow
          key={customer.id}
          icon="account-clock-outline"
          title={customer.customerName}
          subtitle={
            joinParts([customer.customerPhone, customer.customerEmail], ' · ') || 'Earlier customer'
          }
          accessibilityLabel={`Use the details of ${customer.customerName}`}
          hasChevron={false}
          onPress={() => selectCustomer(customer)}
        />
      ))}
    </RowList>
  );
}
