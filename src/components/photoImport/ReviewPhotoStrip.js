import { View } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { getPhotoStatus } from '../../domain/photoImport/review';
import { PhotoThumbnail } from '../attachments/PhotoThumbnail';
import { layoutStyles } from '../common/layoutStyles';

const THUMBNAIL_SIZE = 72;

/** `onSelectPhoto` receives the id of the pressed photo. */
export function ReviewPhotoStrip({ photos, onSelectPhoto, style }) {
  const { formatDate } = useLocalizer();
  const getCaption = (photo) =>
    getPhotoStatus(photo) === 'assigned'
      ? photo.captureTime
      : photo.date && formatDate(photo.date, 'dayMonth');
  return (
    <View style={[layoutStyles.wrappingRow, style]}>
      {photos.map((photo) => (
        <PhotoThumbnail
          key={photo.id}
          attachment={photo}
          date={photo.date}
          caption={getCaption(photo)}
          size={THUMBNAIL_SIZE}
          onPress={() => onSelectPhoto(photo.id)}
        />
      ))}
    </View>
  );
}
