import { useMemo } from 'react';
import { useDocumentFields } from '@/components/pages/editor/useDocument';
import { listReadingLocations, type ReadingLocation } from '@/domain/moisture/locations';

export function useReadingLocations(): ReadingLocation[] {
  const source = useDocumentFields('rooms', 'readings', 'equipment');
  return useMemo(() => listReadingLocations(source), [source]);
}
