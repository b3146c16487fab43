import { useRef, useState } from 'react';

import { PendingPhotosCard } from './PendingPhotosCard';
import { PhotoDialog } from './PhotoDialog';
import { ReviewBlocks } from './ReviewBlocks';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { listPhotosByStatus } from '../../domain/photoImport/review';
import { useToday } from '../../hooks/common/useToday';
import { ActionButton } from '../common/ActionButton';
import { DateTimeDialog } from '../common/DateTimeDialog';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { ScrollContent } from '../common/ScrollContent';
import { SecondaryText } from '../common/SecondaryText';

/** `photoImport` is the result of `usePhotoImport`. */
export function ReviewList({ photoImport, isEmpty }) {
  const { review, days, reportQuery, actions, duplicateCount, saveAttempt } = photoImport;
  const { translateMessage } = useLocalizer();
  const [selectedPhotoId, setSelectedPhotoId] = useState(null);
  const [datePickerPhotos, setDatePickerPhotos] = useState(null);
  const scrollViewRef = useRef(null);
  const today = useToday();
  const selectedPhoto = review.attachments.find(({ id }) => id === selectedPhotoId);

  const renderPhotoCard = (status, action) => (
    <PendingPhotosCard
      status={status}
      photos={listPhotosByStatus(review, status)}
      action={action}
      onSelectPhoto={setSelectedPhotoId}
    />
  );

  const emptyState = (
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
      <ScrollContent ref={scrollViewRef}>
        {duplicateCount > 0 && (
          <Notice message={translateMessage('photoImport.duplicates', { count: duplicateCount })} />
        )}
        {isEmpty ? (
          emptyState
        ) : (
          <SecondaryText>{translateMessage('photoImport.hint')}</SecondaryText>
        )}
        {renderPhotoCard('undated', {
          icon: 'calendar-outline',
          label: translateMessage('photoImport.chooseDate'),
          onPress: () => setDatePickerPhotos(listPhotosByStatus(review, 'undated')),
        })}
        {renderPhotoCard('unassigned')}
        <QueryView query={reportQuery}>
          {() => (
            <ReviewBlocks
              days={days}
              actions={actions}
              saveAttempt={saveAttempt}
              scrollViewRef={scrollViewRef}
              onSelectPhoto={setSelectedPhotoId}
            />
          )}
        </QueryView>
        {renderPhotoCard('excluded')}
      </ScrollContent>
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
