import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { getPeriod } from '../../domain/periods';
import { createServices } from '../../services/createServices';
import { logWarning } from '../../utils/logging';
import { prefetchCalendar } from '../history/useCalendarQuery';

const servicePromises = new WeakMap();

/**
 * A recreated Android activity mounts App again while the operations of the previous one still run.
 * They must share one transaction queue and one attachment lock, so the services last as long as
 * `adapters`.
 */
function getServices(adapters) {
  if (!servicePromises.has(adapters)) {
    const servicePromise = createServices(adapters).catch((error) => {
      servicePromises.delete(adapters);
      throw error;
    });
    servicePromises.set(adapters, servicePromise);
  }
  return servicePromises.get(adapters);
}

/** Lets History appear with its content. Its own queries repeat a failure and show it. */
function prefetchHistory(services) {
  const today = services.reportService.getToday();
  return Promise.allSettled([
    prefetchCalendar(services, getPeriod('month', today), today),
    services.backupStatusService.getNotice(today),
  ]);
}

async function loadStartupState(adapters) {
  try {
    const [services] = await Promise.all([
      getServices(adapters),
      loadFonts(MaterialCommunityIcons.font),
    ]);
    const [profile, settings, editorDrafts] = await Promise.all([
      services.profileService.getProfile(),
      services.settingsService.getSettings(),
      services.editorDraftService.listEditorDrafts(),
      prefetchHistory(services),
    ]);
    return { data: { services, profile, settings, editorDrafts } };
  } catch (error) {
    logWarning('Startup failed', error);
    return { error };
  }
}

/** Loads what the first screen needs. `data` and `error` are both undefined while it loads. */
export function useStartup(adapters) {
  const [state, setState] = useState(null);

  useEffect(() => {
    if (state === null) {
      loadStartupState(adapters).then(setState);
    } else {
      hideSplashScreen();
      state.data?.services.maintenanceService.runStartupOperations();
    }
  }, [adapters, state]);

  const retryStartup = useCallback(() => setState(null), []);
  return { ...state, retryStartup };
}
