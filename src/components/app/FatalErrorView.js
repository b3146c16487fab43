import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';

import { AppearanceProvider } from './AppearanceProvider';
import { useMountEffect } from '../../hooks/common/useMountEffect';
import { ErrorState } from '../common/ErrorState';

/** Fills the window when the app cannot start or render. It needs no provider above it. */
export function FatalErrorView({ device, error, onRetry }) {
  useMountEffect(hideSplashScreen);
  return (
    <AppearanceProvider device={device}>
      <Surface mode="flat" style={styles.surface}>
        <ErrorState error={error} onRetry={onRetry} />
      </Surface>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
