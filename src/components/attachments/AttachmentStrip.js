import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { PdfChip } from './PdfChip';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';

const COMPONENTS_BY_KIND = { photo: PhotoThumbnail, pdf: PdfChip };

/**
 * Photo thumbnails, then PDF chips. Each opens the viewer. `onRemove` adds a remove button, and the
 * report's `date` marks the photos that were taken on another.
 */
export function AttachmentStrip({ attachments, date, onRemove, style }) {
  const navigation = useNavigation();
  const { translateMessage } = useLocalizer();

  const createRemoveAction = (attachment) => ({
    icon: 'close',
    label: translateMessage('attachments.remove', attachment),
    onPress: () => onRemove(attachment),
  });

  if (attachments.length === 0) {
    return null;
  }
  return (
    <View style={[layoutStyles.wrappingRow, style]}>
      {Object.entries(COMPONENTS_BY_KIND).flatMap(([kind, AttachmentItem]) =>
        attachments
          .filter((attachment) => attachment.kind === kind)
          .map((attachment) => (
            <AttachmentItem
              key={attachment.id}
              attachment={attachment}
              date={date}
              removeAction={onRemove && createRemoveAction(attachment)}
              onPress={() => navigation.navigate('AttachmentViewer', { attachment })}
            />
          )),
      )}
    </View>
  );
}
