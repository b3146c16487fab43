import { preventAutoHideAsync } from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './src/components/app/AppearanceProvider';
import { DoubleTapGuard } from './src/components/app/DoubleTapGuard';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { FatalErrorView } from './src/components/app/FatalErrorView';
import { FeedbackHost } from './src/components/app/FeedbackHost';
import { FeedbackProvider } from './src/contexts/FeedbackContext';
import { ProfileProvider } from './src/contexts/ProfileContext';
import { ServicesContext } from './src/contexts/ServicesContext';
import { SettingsProvider, useSettings } from './src/contexts/SettingsContext';
import { useStartup } from './src/hooks/app/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';

// Otherwise the splash screen hides at the first view, which is empty until startup ends.
preventAutoHideAsync();

/** `adapters` implements docs/adapters.md. */
export function App({ adapters }) {
  const renderFatalError = (error, onRetry) => (
    <FatalErrorView device={adapters.device} error={error} onRetry={onRetry} />
  );
  return (
    <ErrorBoundary renderFallback={renderFatalError}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <DoubleTapGuard>
            <StartupGate adapters={adapters} renderFatalError={renderFatalError} />
          </DoubleTapGuard>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}

function StartupGate({ adapters, renderFatalError }) {
  const { data, error, retryStartup } = useStartup(adapters);
  if (!data) {
    // The splash screen covers the loading state.
    return error ? renderFatalError(error, retryStartup) : null;
  }
  return (
    <ServicesContext value={data.services}>
      <SettingsProvider initialSettings={data.settings}>
        <ProfileProvider initialProfile={data.profile}>
          <FeedbackProvider>
            <ThemedContent device={adapters.device} editorDrafts={data.editorDrafts} />
          </FeedbackProvider>
        </ProfileProvider>
      </SettingsProvider>
    </ServicesContext>
  );
}

function ThemedContent({ device, editorDrafts }) {
  const { settings } = useSettings();
  return (
    <AppearanceProvider device={device} settings={settings}>
      <RootNavigator editorDrafts={editorDrafts} />
      <FeedbackHost />
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
