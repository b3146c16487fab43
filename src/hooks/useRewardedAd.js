import { useFeedback } from './useFeedback';
import { useIsAdFree } from './useIsAdFree';
import { useTask } from './useTask';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';

/** `adsFreeUntil` is null unless a reward is in effect. */
export function useRewardedAd() {
  const { adService } = useServices();
  const { settings, reloadSettings } = useSettings();
  const { translateMessage } = useLocalizer();
  const { showMessage } = useFeedback();
  const { runTask, isRunning } = useTask();

  const watchAd = () =>
    runTask(async () => {
      const outcome = await adService.watchRewardedAd();
      await reloadSettings();
      showMessage(translateMessage(`ads.outcomes.${outcome}`));
    });

  return { adsFreeUntil: useIsAdFree() ? settings.adsFreeUntil : null, isRunning, watchAd };
}
