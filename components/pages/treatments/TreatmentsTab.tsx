import type { ReactElement } from 'react';

export function TreatmentsTab(): ReactElement | null {
  return null;
}
