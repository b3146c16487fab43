import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { ReviewPhotoStrip } from './ReviewPhotoStrip';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { CaptureDateNotice } from '../attachments/CaptureDateNotice';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

/** A block that is already in its report, with the photos that it gains. */
export function StoredBlockCard({ block: { content, photos, date }, onSelectPhoto }) {
  const { colors } = useTheme();
  const { translateMessage, formatTimeRange } = useLocalizer();
  return (
    <SectionCard>
      <ReviewPhotoStrip photos={photos} onSelectPhoto={onSelectPhoto} />
      <CaptureDateNotice date={date} attachments={photos} />
      <View>
        <View style={layoutStyles.chipRow}>
          <Text variant="titleMedium" style={[layoutStyles.bold, { color: colors.primary }]}>
            {formatTimeRange(content)}
          </Text>
          <SecondaryText>{translateMessage('photoImport.storedBlock')}</SecondaryText>
        </View>
        <Text variant="bodyLarge" numberOfLines={2}>
          {content.description}
        </Text>
      </View>
    </SectionCard>
  );
}
