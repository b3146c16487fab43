import './global.css';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createControlledStorage } from './adapters/controlledStorage';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { fileSystem } from './adapters/fileSystem';
import { AppHost } from './components/AppHost';
import { MIN_WIDE_LAYOUT_WIDTH, WideLayout } from './components/WideLayout';
import { createAppLifecycle } from './controls/appLifecycle';
import { readControlQuery } from './controls/controlQuery';
import { createDevControls } from './controls/devControls';
import { createDevState } from './controls/devState';
import { openDatabase } from '../src/adapters/openDatabase';

function registerApp() {
  // Hides inactive tabs, which is the default only on a phone.
  enableScreens();
  const devState = createDevState(readControlQuery());
  const storage = { fileSystem, openDatabase };
  const controlledStorage = createControlledStorage({ ...storage, devState });
  const adapters = createBrowserAdapters(controlledStorage, devState);
  const appLifecycle = createAppLifecycle({
    devState,
    // Seeding ignores `storage=full`.
    seedAdapters: createBrowserAdapters(storage, devState),
    waitUntilStorageIdle: controlledStorage.waitUntilIdle,
  });

  const { notificationClient } = adapters;
  window.devControls = createDevControls({ devState, appLifecycle, notificationClient });
  registerRootComponent(() => <AppHost adapters={adapters} devState={devState} />);
  appLifecycle.startApp();
}

// WideLayout loads this entry again in a phone-sized frame.
if (window.innerWidth >= MIN_WIDE_LAYOUT_WIDTH && !window.frameElement) {
  registerRootComponent(WideLayout);
} else {
  registerApp();
}
