import { pick } from 'es-toolkit';
import { useMemo } from 'react';
import { useDocument } from '@/components/pages/editor/useDocument';
import { listReadingLocations, type ReadingLocation } from '@/domain/moisture/locations';

export function useReadingLocations(): ReadingLocation[] {
  const source = useDocument((document) => pick(document, ['rooms', 'readings', 'equipment']));
  return useMemo(() => listReadingLocations(source), [source]);
}
