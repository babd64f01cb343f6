import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { DetailRow } from '@/components/common/DetailRow';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useDocumentFields, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { PROPERTY_TYPE_LABELS } from '@/domain/document/schema';
import { formatAddress, formatCoordinates } from '@/domain/format/address';
import { getPostcodeError } from '@/domain/input/contactChecks';
import { listOptions } from '@/domain/primitives';
import { LocationNotice } from './LocationNotice';
import { PropertyField } from './PropertyField';
import { useAddressLookup } from './useAddressLookup';

export function AddressCard(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const { propertyType, lat, lng } = useDocumentFields('propertyType', 'lat', 'lng');
  const { updateFields } = useDocumentActions();
  const lookup = useAddressLookup();

  return (
    <Card
      title="Property"
      action={
        !isReadOnly && (
          <Button
            label="Use my location"
            icon="crosshairs-gps"
            variant="tonal"
            isCompact
            onPress={lookup.findAddress}
          />
        )
      }
    >
      {!isReadOnly && lookup.status && <LocationNotice status={lookup.status} />}
      <PropertyField name="propertyLine1" label="Address" nextName="propertyLine2" />
      <PropertyField
        name="propertyLine2"
        label="Address line 2"
        placeholder="Optional"
        nextName="town"
      />
      <Columns>
        <PropertyField name="town" label="Town" nextName="postcode" />
        <PropertyField
          name="postcode"
          label="Postcode"
          autoCapitalize="characters"
          nextName="customerName"
          getError={getPostcodeError}
        />
      </Columns>
      {isReadOnly ? (
        <DetailRow label="Property type" value={PROPERTY_TYPE_LABELS[propertyType]} />
      ) : (
        <SegmentedControl
          label="Property type"
          isLabelHidden
          options={listOptions(PROPERTY_TYPE_LABELS)}
          value={propertyType}
          onChange={(value) => updateFields({ propertyType: value })}
        />
      )}
      {lat !== null && lng !== null && (
        <View style={styles.position}>
          <DetailRow label="GPS position" value={formatCoordinates(lat, lng)} />
          {!isReadOnly && (
            <IconButton
              icon="close"
              color="textSecondary"
              accessibilityLabel="Remove GPS position"
              onPress={() => updateFields({ lat: null, lng: null })}
            />
          )}
        </View>
      )}
      {lookup.proposedAddress && (
        <ConfirmSheet
          isOpen
          onClose={lookup.rejectProposedAddress}
          title="Replace the address?"
          confirmLabel="Replace"
          cancelLabel="Keep what I typed"
          onConfirm={lookup.acceptProposedAddress}
        >
          <DetailRow label="Found at your location" value={formatAddress(lookup.proposedAddress)} />
        </ConfirmSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  position: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
