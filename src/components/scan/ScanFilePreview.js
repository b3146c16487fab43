import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ScanFileImage } from './ScanFileImage';
import { ScanFileSummary } from './ScanFileSummary';
import { ScanNotices } from './ScanNotices';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { layoutStyles } from '../common/layoutStyles';

/** The chosen image or PDF, until it yields text. `scan` is the result of `useTextScan`. */
export function ScanFilePreview({ scan }) {
  const { scanFile, result } = scan;
  const { PdfViewer } = useServices().adapters;
  const { colors } = useTheme();
  const frameColors = {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.outlineVariant,
  };

  return (
    <View style={[layoutStyles.centeredColumn, styles.container]}>
      <ScanFileSummary
        scanFile={scanFile}
        disabled={scan.isScanning}
        onClose={scan.closeScanFile}
      />
      {result && <ScanNotices result={result} fileKind={scanFile.kind} />}
      <View style={[styles.frame, frameColors]}>
        {scanFile.kind === 'pdf' ? (
          <PdfViewer
            uri={scanFile.uri}
            onLoad={scan.handlePdfLoad}
            onError={scan.handlePdfError}
            style={layoutStyles.fill}
          />
        ) : (
          <ScanFileImage scanFile={scanFile} style={styles.image} />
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
