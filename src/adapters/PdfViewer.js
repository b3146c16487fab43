import { Platform, StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import Pdf from 'react-native-pdf';

import { convertToAppError, ErrorCode } from '../domain/errors';

const FIT_WIDTH = 0;

// The library decodes the URI in JavaScript and, on iOS, again natively, where a literal `%` then
// produces a nil path and a crash.
function encodeSourceUri(uri) {
  return Platform.OS === 'ios' ? uri.replaceAll('%25', '%2525') : uri;
}

function renderActivityIndicator() {
  return <ActivityIndicator />;
}

export function PdfViewer({ uri, onLoad, onError, style }) {
  const { colors } = useTheme();

  // Pdf applies its style to two nested views, so the caller's margins go on a wrapper.
  return (
    <View style={style}>
      <Pdf
        source={{ uri: encodeSourceUri(uri) }}
        fitPolicy={FIT_WIDTH}
        renderActivityIndicator={renderActivityIndicator}
        onLoadComplete={(pageCount) => onLoad?.(pageCount)}
        onError={(error) => onError(convertToAppError(error, ErrorCode.PDF_UNREADABLE))}
        style={[styles.document, { backgroundColor: colors.surfaceVariant }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1 },
});
