import { useDocumentFields } from '@/components/pages/editor/useDocument';
import type { MoistureData } from '@/domain/plan/drawing/drawMarkers';

/** Returns the parts of the open document that decide the colour of a marker. */
export function useMoistureData(): MoistureData {
  return useDocumentFields('readings', 'equipment');
}
