import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { listMoveTargets } from '../../domain/photoImport/photoAssignment';
import { isTimeRange } from '../../domain/timeRanges';
import { ThumbnailImage } from '../attachments/ThumbnailImage';
import { layoutStyles } from '../common/layoutStyles';
import { ListRow } from '../common/ListRow';
import { ModalDialog } from '../common/ModalDialog';
import { SecondaryText } from '../common/SecondaryText';
import { SelectionRow } from '../common/SelectionRow';

/** Shows `photo` with the blocks that it can move to. `report` is undefined if it has no date. */
export function PhotoDialog({ review, photo, report, actions, onChooseDate, onClose }) {
  const { translateMessage, formatDate } = useLocalizer();
  const { blocks = [], newBlock } = report ? listMoveTargets(review, photo, report) : {};
  const title = translateMessage('photoImport.photoTitle');
  const dateTime = [
    photo.captureDate && formatDate(photo.captureDate, 'weekdayMedium'),
    photo.captureTime,
  ]
    .filter(Boolean)
    .join(' · ');

  const createHandler = (action) => () => {
    onClose();
    action();
  };
  const renderAction = (icon, labelKey, action) => (
    <ListRow
      icon={icon}
      title={translateMessage(`photoImport.${labelKey}`)}
      trailing={null}
      onPress={createHandler(action)}
    />
  );

  return (
    <ModalDialog
      title={title}
      onDismiss={onClose}
      actions={[
        !photo.isExcluded && {
          label: translateMessage('photoImport.excludePhoto'),
          onPress: createHandler(() => actions.excludePhoto(photo)),
        },
        { label: translateMessage('common.cancel'), onPress: onClose },
      ].filter(Boolean)}
    >
      <View style={styles.preview}>
        <ThumbnailImage attachment={photo} resizeMode="contain" style={styles.image} />
        <SecondaryText numberOfLines={2} style={layoutStyles.centeredText}>
          {dateTime || photo.fileName}
        </SecondaryText>
      </View>
      {blocks.length > 0 && (
        <View role="radiogroup" aria-label={title}>
          {blocks.map((block) => (
            <BlockOption
              key={block.id}
              block={block}
              isChecked={block.id === photo.proposalId && !photo.isExcluded}
              onPress={createHandler(() => actions.movePhoto(photo, block))}
            />
          ))}
        </View>
      )}
      {newBlock && renderAction('plus', 'newBlock', () => actions.movePhoto(photo, newBlock))}
      {renderAction('calendar-outline', photo.date ? 'otherDate' : 'chooseDate', onChooseDate)}
    </ModalDialog>
  );
}

function BlockOption({ block: { content, isFull }, ...rowProps }) {
  const { translateMessage, formatTimeRange } = useLocalizer();
  const [title, ...details] = [
    content.description,
    isTimeRange(content) ? formatTimeRange(content) : translateMessage('photoImport.noTime'),
    isFull && translateMessage('photoImport.blockFull'),
  ].filter(Boolean);
  return (
    <SelectionRow
      role="radio"
      title={title}
      titleNumberOfLines={2}
      description={details.join(' · ')}
      disabled={isFull}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.xs },
  image: { width: '100%', height: 180, backgroundColor: 'transparent' },
});
