import { useCallback } from 'react';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';

export function useOpenPhoto(): (photoId: string) => void {
  const navigation = useAppNavigation();
  return useCallback((photoId) => navigation.navigate('PhotoViewer', { photoId }), [navigation]);
}
