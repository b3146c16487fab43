import { useCallback } from 'react';

import { useIsAdFree } from './useIsAdFree';
import { useQuery } from './useQuery';
import { useServices } from '../contexts/ServicesContext';

/** Returns the native ad to show, or null. */
export function useNativeAd() {
  const { adService } = useServices();
  const isAdFree = useIsAdFree();
  const { data } = useQuery(
    useCallback(() => (isAdFree ? null : adService.loadNativeAd()), [adService, isAdFree]),
  );
  return isAdFree ? null : (data ?? null);
}
