import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import type { NativeViews } from '@/services/device/nativeViews';

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const views = use(NativeViewsContext);
  invariant(views, 'useNativeViews was called outside NativeViewsContext.');
  return views;
}
