import type { ReactElement } from 'react';

export function CostsTab(): ReactElement | null {
  return null;
}
