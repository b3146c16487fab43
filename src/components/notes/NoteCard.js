import { memo } from 'react';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { removeRepeatedTitle } from '../../domain/notes';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { PressableCard } from '../common/PressableCard';
import { SecondaryText } from '../common/SecondaryText';

const SOURCE_ICONS = {
  typed: 'keyboard-outline',
  voice: 'microphone-outline',
  scan: 'text-recognition',
};

export const NoteCard = memo(function NoteCard({
  id,
  title,
  preview,
  source,
  updatedAt,
  onSelect,
}) {
  const { colors } = useTheme();
  const { translateMessage, formatDate } = useLocalizer();
  const previewText = removeRepeatedTitle({ title, body: preview }).replace(/\s+/g, ' ');

  return (
    <PressableCard onPress={() => onSelect(id)}>
      <Text variant="titleMedium" numberOfLines={2} style={layoutStyles.bold}>
        {title}
      </Text>
      {previewText !== '' && (
        <Text variant="bodyMedium" numberOfLines={2}>
          {previewText}
        </Text>
      )}
      <View style={layoutStyles.row}>
        <Icon name={SOURCE_ICONS[source]} size={18} color={colors.primary} />
        <SecondaryText variant="bodySmall" style={layoutStyles.fill}>
          {translateMessage(`notes.sources.${source}`)} · {formatDate(updatedAt, 'medium')}
        </SecondaryText>
      </View>
    </PressableCard>
  );
});
