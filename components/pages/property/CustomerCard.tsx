import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { getEmailError, getPhoneError } from '@/domain/input/contactChecks';
import { CustomerSuggestions } from './CustomerSuggestions';
import { PropertyField } from './PropertyField';

export function CustomerCard(): ReactElement {
  const [areSuggestionsShown, setAreSuggestionsShown] = useState(false);
  const hideSuggestions = (): void => setAreSuggestionsShown(false);

  return (
    <Card title="Customer">
      <PropertyField
        name="customerName"
        label="Customer name"
        nextName="customerPhone"
        onType={() => setAreSuggestionsShown(true)}
      />
      {areSuggestionsShown && <CustomerSuggestions onSelect={hideSuggestions} />}
      <PropertyField
        name="customerPhone"
        label="Phone"
        keyboardType="phone-pad"
        nextName="customerEmail"
        getWarning={getPhoneError}
        onType={hideSuggestions}
      />
      <PropertyField
        name="customerEmail"
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
        getError={getEmailError}
        onType={hideSuggestions}
      />
    </Card>
  );
}
