import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { DevButton } from './DevButton';
import { DEV_COLORS, devTextStyles } from './devTheme';
import { addServerListener } from '../adapters/serverFailures';

/** Names a failure that cannot occur on a phone, and for which the app has no message. */
export function ServerFailureNotice() {
  const [failure, setFailure] = useState(null);
  useEffect(() => addServerListener(setFailure), []);

  return (
    failure && (
      <View role="alert" style={styles.notice}>
        <Text style={devTextStyles.body}>
          The development server failed. Check that it is running.
        </Text>
        <Text numberOfLines={4} style={devTextStyles.caption}>
          {failure.message}
        </Text>
        <DevButton label="Hide" onPress={() => setFailure(null)} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: 8,
    padding: 16,
    backgroundColor: DEV_COLORS.background,
  },
});
