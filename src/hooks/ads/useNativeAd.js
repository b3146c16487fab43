import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useIsAdFree } from './useIsAdFree';
import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';

/** Returns the native ad to show, or null. Each visit to the screen requests one. */
export function useNativeAd() {
  const { adService } = useServices();
  const isAdFree = useIsAdFree();
  const [ad, setAd] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (!isAdFree) {
        adService.loadNativeAd().then(setAd, (error) => logWarning('loadNativeAd failed', error));
      }
    }, [adService, isAdFree]),
  );

  return isAdFree ? null : ad;
}
