import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PendingPhotosCard } from './PendingPhotosCard';
import { PhotoDialog } from './PhotoDialog';
import { ReviewRow } from './ReviewRow';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { isChangedBlock, listPhotosByStatus } from '../../domain/photoImport/review';
import { useToday } from '../../hooks/common/useToday';
import { ActionButton } from '../common/ActionButton';
import { CardList } from '../common/CardList';
import { DateTimeDialog } from '../common/DateTimeDialog';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';

// Every card is rendered soon after the first screenful, and stays rendered with its state.
const WINDOW_SIZE = 201;
const INITIAL_CARD_COUNT = 3;

/** Returns one row per changed block. The first row of a day also has its `heading`. */
function listRows(days) {
  return days.flatMap(({ report, blocks }) =>
    blocks.filter(isChangedBlock).map((block, index) => ({
      id: block.id,
      heading: index === 0 && { date: report.date, isFinal: report.status === 'final' },
      block,
      otherBlocks: blocks.filter((other) => other !== block).map(({ content }) => content),
    })),
  );
}

/** `photoImport` is the result of `usePhotoImport`. */
export function ReviewList({ photoImport }) {
  const { review, days, reportQuery, actions, duplicateCount, saveAttempt } = photoImport;
  const { translateMessage } = useLocalizer();
  const [selectedPhotoId, setSelectedPhotoId] = useState(null);
  const [datePickerPhotos, setDatePickerPhotos] = useState(null);
  const listRef = useRef(null);
  const today = useToday();
  const rows = listRows(days);
  const selectedPhoto = review.attachments.find(({ id }) => id === selectedPhotoId);
  const undatedPhotos = listPhotosByStatus(review, 'undated');

  // The offsets that the list keeps for `scrollToIndex` lag behind rows that change their height.
  const scrollToView = useCallback((view) => {
    Keyboard.dismiss();
    const contentView = listRef.current.getNativeScrollRef().getInnerViewRef();
    view.measureLayout(contentView, (_, offset) => listRef.current?.scrollToOffset({ offset }));
  }, []);

  const renderPhotoCard = (status, action) => (
    <PendingPhotosCard
      status={status}
      photos={listPhotosByStatus(review, status)}
      action={action}
      onSelectPhoto={setSelectedPhotoId}
    />
  );

  const header = (
    <View style={styles.header}>
      {duplicateCount > 0 && (
        <Notice message={translateMessage('photoImport.duplicates', { count: duplicateCount })} />
      )}
      {rows.length > 0 && <SecondaryText>{translateMessage('photoImport.hint')}</SecondaryText>}
      {renderPhotoCard('undated', {
        icon: 'calendar-outline',
        label: translateMessage('photoImport.chooseDate'),
        onPress: () => setDatePickerPhotos(undatedPhotos),
      })}
      {renderPhotoCard('unassigned')}
    </View>
  );

  const emptyState = review.attachments.length === 0 && (
    <EmptyState
      icon="image-multiple-outline"
      title={translateMessage('photoImport.emptyTitle')}
      message={translateMessage('photoImport.emptyMessage')}
    >
      <ActionButton
        mode="tonal"
        label={translateMessage('photoImport.choosePhotos')}
        onPress={photoImport.addPhotos}
      />
    </EmptyState>
  );

  return (
    <>
      <CardList
        ref={listRef}
        query={{ ...reportQuery, data: reportQuery.data && rows }}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={INITIAL_CARD_COUNT}
        windowSize={WINDOW_SIZE}
        // Android would detach a focused field that the keyboard pushes out of view.
        removeClippedSubviews={false}
        ListHeaderComponent={header}
        ListFooterComponent={renderPhotoCard('excluded')}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <ReviewRow
            {...item}
            actions={actions}
            hasAttemptedSave={saveAttempt.count > 0}
            scrollRequestId={item.id === saveAttempt.invalidBlockId && saveAttempt.count}
            onScrollRequest={scrollToView}
            onSelectPhoto={setSelectedPhotoId}
          />
        )}
      />
      {selectedPhoto && (
        <PhotoDialog
          review={review}
          photo={selectedPhoto}
          report={reportQuery.data?.find(({ date }) => date === selectedPhoto.date)}
          actions={actions}
          onChooseDate={() => setDatePickerPhotos([selectedPhoto])}
          onClose={() => setSelectedPhotoId(null)}
        />
      )}
      {datePickerPhotos && (
        <DateTimeDialog
          mode="date"
          title={translateMessage('photoImport.chooseDate')}
          value={datePickerPhotos[0].date ?? days.at(-1)?.report.date ?? today}
          onConfirm={(date) => actions.setDate(datePickerPhotos, date)}
          onClose={() => setDatePickerPhotos(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
});
