import type { ReactElement } from 'react';

export function PriceListScreen(): ReactElement | null {
  return null;
}
