import { useEffect, useState } from 'react';
import { useServices } from '@/components/hooks/useServices';
import type { SubscriptionProduct } from '@/services/device/entitlements';

export type ProductState = SubscriptionProduct | 'loading' | 'unavailable';

/** Not a query endpoint: RTK Query delays every invalidation while any request is pending. */
export function useSubscriptionProduct(): { product: ProductState; reloadProduct(): void } {
  const { subscription } = useServices();
  const [product, setProduct] = useState<ProductState>('loading');

  useEffect(() => {
    if (product === 'loading') {
      subscription.getProduct().then(setProduct, () => setProduct('unavailable'));
    }
  }, [product, subscription]);

  return { product, reloadProduct: () => setProduct('loading') };
}
