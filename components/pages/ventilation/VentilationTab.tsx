import type { ReactElement } from 'react';

export function VentilationTab(): ReactElement | null {
  return null;
}
