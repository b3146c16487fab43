import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { ScanFileImage } from './ScanFileImage';
import { MIN_TOUCH_SIZE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { MAX_PAGES_PER_SCAN } from '../../domain/pageRange';
import { Icon } from '../common/Icon';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

const ICONS = { image: 'image-outline', pdf: 'file-pdf-box' };

/** The file name of `scanFile` with its page count or, after a scan, its scanned `pageNumbers`. */
export function ScanFileSummary({ scanFile, pageNumbers, hasThumbnail, disabled, onClose }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const { kind, fileName, pageCount } = scanFile;

  function describePages() {
    if (pageNumbers) {
      return translateMessage('scan.scannedPages', {
        count: pageNumbers.length,
        firstPage: pageNumbers[0],
        lastPage: pageNumbers.at(-1),
        pageCount,
      });
    }
    const key = pageCount > MAX_PAGES_PER_SCAN ? 'scan.pageCountWithLimit' : 'scan.pageCount';
    return translateMessage(key, { count: pageCount, limit: MAX_PAGES_PER_SCAN });
  }

  return (
    <View style={layoutStyles.row}>
      {hasThumbnail ? (
        <ScanFileImage scanFile={scanFile} style={styles.thumbnail} />
      ) : (
        <Icon name={ICONS[kind]} size={32} color={colors.primary} />
      )}
      <View style={layoutStyles.fill}>
        <Text variant="titleSmall" numberOfLines={1} ellipsizeMode="middle">
          {fileName || translateMessage(`scan.defaultNames.${kind}`)}
        </Text>
        {pageCount > 0 && <SecondaryText variant="bodySmall">{describePages()}</SecondaryText>}
      </View>
      <IconAction
        icon="close"
        label={translateMessage('scan.chooseAnother')}
        disabled={disabled}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
