import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ScanNotices } from './ScanNotices';
import { SourceImage } from './SourceImage';
import { SourceSummary } from './SourceSummary';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { layoutStyles } from '../common/layoutStyles';

/** The chosen image or PDF, until it yields text. `scan` is the result of `useTextScan`. */
export function SourcePreview({ scan }) {
  const { source, result } = scan;
  const { PdfViewer } = useServices().adapters;
  const { colors } = useTheme();
  const frameColors = {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.outlineVariant,
  };

  return (
    <View style={[layoutStyles.centeredColumn, styles.container]}>
      <SourceSummary source={source} disabled={scan.isScanning} onClose={scan.closeSource} />
      {result && <ScanNotices result={result} sourceKind={source.kind} />}
      <View style={[styles.frame, frameColors]}>
        {source.kind === 'pdf' ? (
          <PdfViewer
            uri={source.uri}
            onLoad={scan.handlePdfLoad}
            onError={scan.handlePdfError}
            style={layoutStyles.fill}
          />
        ) : (
          <SourceImage source={source} style={styles.image} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
    overflow: 'hidden',
  },
  frame: { flex: 1, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  image: { flex: 1, margin: SPACE.sm },
});
