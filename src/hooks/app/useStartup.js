import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { createServices } from '../../services/createServices';
import { logWarning } from '../../utils/logging';

async function loadStartupState(adapters) {
  try {
    const [services] = await Promise.all([
      createServices(adapters),
      loadFonts(MaterialCommunityIcons.font),
    ]);
    const [profile, settings, editorDrafts] = await Promise.all([
      services.profileService.getProfile(),
      services.settingsService.getSettings(),
      services.editorDraftService.listEditorDrafts(),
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
