import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useIsAdFree } from './useIsAdFree';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';

/** `adsFreeUntil` is null unless a reward is in effect. */
export function useRewardedAd() {
  const { adService } = useServices();
  const { settings } = useSettings();
  const { translateMessage } = useLocalizer();
  const { showMessage } = useFeedback();
  const { runOperation, cancelOperation, isRunning } = useOperation();

  // An ad that loads late must not open above another screen.
  useFocusEffect(useCallback(() => cancelOperation, [cancelOperation]));

  const watchAd = () =>
    runOperation(async (operationOptions) => {
      const outcome = await adService.watchRewardedAd(operationOptions);
      showMessage(translateMessage(`ads.outcomes.${outcome}`));
    });

  return { adsFreeUntil: useIsAdFree() ? settings.adsFreeUntil : null, isRunning, watchAd };
}
