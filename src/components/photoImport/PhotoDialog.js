import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { listMoveTargets } from '../../domain/photoImport/photoAssignment';
import { isTimeRange } from '../../domain/timeRanges';
import { ThumbnailImage } from '../attachments/ThumbnailImage';
import { ListRow } from '../common/ListRow';
import { ModalDialog } from '../common/ModalDialog';
import { SelectionRow } from '../common/SelectionRow';

/** Shows `photo` with the blocks that it can move to. `report` is undefined if it has no date. */
export function PhotoDialog({ review, photo, report, actions, onChooseDate, onClose }) {
  const { translateMessage, formatDate } = useLocalizer();
  const { blocks = [], newBlock } = report ? listMoveTargets(review, photo, report) : {};
  const title = translateMessage('photoImport.photoTitle');
  const dateTime = [photo.date && formatDate(photo.date, 'weekdayDayMonth'), photo.captureTime]
    .filter(Boolean)
    .join(' · ');

  const createHandler = (action) => () => {
    onClose();
    action();
  };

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
      <ThumbnailImage attachment={photo} resizeMode="contain" style={styles.image} />
      <ListRow
        icon="calendar-outline"
        title={translateMessage(photo.date ? 'report.changeDate' : 'photoImport.chooseDate')}
        description={dateTime}
        onPress={createHandler(onChooseDate)}
      />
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
      {newBlock && (
        <ListRow
          icon="plus"
          title={translateMessage('block.newTitle')}
          trailing={null}
          onPress={createHandler(() => actions.movePhoto(photo, newBlock))}
        />
      )}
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
  image: {
    height: 168,
    marginHorizontal: SPACE.md,
    marginBottom: SPACE.sm,
    backgroundColor: 'transparent',
  },
});
