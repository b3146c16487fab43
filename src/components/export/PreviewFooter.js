import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionTiles } from '../common/ActionTiles';
import { SecondaryText } from '../common/SecondaryText';

export function PreviewFooter({ file, shareFile, saveFile, printFile, isSaving }) {
  const { translateMessage, formatFileSize } = useLocalizer();
  const isPdf = file.fileType === 'pdf';
  const details = [
    isPdf && translateMessage('exportResult.pageCount', { count: file.pageCount }),
    formatFileSize(file.sizeBytes),
    file.hasSupervisorSignature && translateMessage('exportResult.signed'),
  ];
  return (
    <>
      <View>
        <Text variant="titleSmall" numberOfLines={3}>
          {file.fileName}
        </Text>
        <SecondaryText>{details.filter(Boolean).join(' · ')}</SecondaryText>
      </View>
      <ActionTiles
        actions={[
          isPdf && {
            icon: 'printer-outline',
            label: translateMessage('exportResult.print'),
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
        ].filter(Boolean)}
      />
    </>
  );
}
