import { pick } from 'es-toolkit';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/components/hooks/useServices';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { Document } from '@/domain/document/schema';
import type { Address } from '@/domain/format/address';
import { isBlank } from '@/domain/format/text';
import type { GeocodedAddress } from '@/services/device/locationProvider';
import type { LocationResult } from '@/services/location/locationService';

interface AddressLookup {
  status: LocationResult['status'] | null;
  /** The address that would replace typed text, until the user accepts or rejects it. */
  proposedAddress: Address | null;
  findAddress(): Promise<void>;
  acceptProposedAddress(): void;
  rejectProposedAddress(): void;
}

const LOOKUP_FIELDS = ['propertyLine1', 'town', 'postcode'] as const;

function mergeAddress(typed: Address, found: GeocodedAddress): Address {
  return {
    propertyLine1: found.line1 || typed.propertyLine1,
    propertyLine2: typed.propertyLine2,
    town: found.town || typed.town,
    postcode: found.postcode || typed.postcode,
  };
}

export function useAddressLookup(): AddressLookup {
  const { editorSession, location } = useServices();
  const { getDocument, updateFields } = useDocumentActions();
  const [status, setStatus] = useState<LocationResult['status'] | null>(null);
  const [proposedAddress, setProposedAddress] = useState<Address | null>(null);
  const previousPositionRef = useRef<Pick<Document, 'lat' | 'lng'>>({ lat: null, lng: null });

  async function findAddress(): Promise<void> {
    const { id } = getDocument();
    previousPositionRef.current = pick(getDocument(), ['lat', 'lng']);
    const isStillOpen = (): boolean => editorSession.getOpenDocumentId() === id;
    Keyboard.dismiss();
    setStatus(null);
    const result = await location.findAddress(
      ({ lat, lng }) => isStillOpen() && updateFields({ lat, lng }),
    );
    setStatus(result.status);
    if (!('address' in result) || !isStillOpen()) return;

    // Read after the lookup, because the user can type while it runs.
    const typed = getDocument();
    const address = mergeAddress(typed, result.address);
    const replacesText = LOOKUP_FIELDS.some(
      (name) => !isBlank(typed[name]) && typed[name] !== address[name],
    );
    if (replacesText) setProposedAddress(address);
    else updateFields(address);
  }

  return {
    status,
    proposedAddress,
    findAddress,
    acceptProposedAddress() {
      if (proposedAddress) updateFields(proposedAddress);
      setProposedAddress(null);
    },
    rejectProposedAddress() {
      // The position belongs to the rejected address, and the PDF would print it as the property's.
      updateFields(previousPositionRef.current);
      setProposedAddress(null);
      setStatus(null);
    },
  };
}
