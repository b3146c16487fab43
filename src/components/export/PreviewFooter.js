import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionTiles } from '../common/ActionTiles';
import { SecondaryText } from '../common/SecondaryText';

export function PreviewFooter({ file, shareFile, saveFile, printFile, isSaving }) {
  const { translateMessage, formatFileSize } = useLocalizer();
  const pageCountText = translateMessage('pdfPreview.pageCount', { count: file.pageCount });
  return (
    <>
      <View>
        <Text variant="titleSmall" numberOfLines={3}>
          {file.fileName}
        </Text>
        <SecondaryText>{`${pageCountText} · ${formatFileSize(file.sizeBytes)}`}</SecondaryText>
      </View>
      <ActionTiles
        actions={[
          {
            icon: 'printer-outline',
            label: translateMessage('pdfPreview.print'),
            onPress: printFile,
          },
          {
            icon: 'download-outline',
            label: translateMessage('common.save'),
            isLoading: isSaving,
            onPress: saveFile,
          },
          {
            icon: 'share-variant-outline',
            label: translateMessage('common.share'),
            mode: 'contained',
            onPress: shareFile,
          },
        ]}
      />
    </>
  );
}
