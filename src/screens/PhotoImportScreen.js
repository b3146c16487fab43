import { ProgressCard } from '../components/common/ProgressCard';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { ReviewFooter } from '../components/photoImport/ReviewFooter';
import { ReviewList } from '../components/photoImport/ReviewList';
import { useLocalizer } from '../contexts/LocalizerContext';
import { MAX_PHOTOS_PER_IMPORT } from '../domain/limits';
import { isChangedBlock } from '../domain/photoImport/review';
import { usePhotoImport, useRestoredReview } from '../hooks/photoImport/usePhotoImport';
import { sumValues } from '../utils/collections';

export function PhotoImportScreen() {
  const { translateMessage } = useLocalizer();
  const query = useRestoredReview();
  const title = translateMessage('photoImport.title');
  return query.data === undefined ? (
    <ScreenLayout title={title}>
      <QueryView query={query} />
    </ScreenLayout>
  ) : (
    <PhotoReview title={title} restoredContent={query.data} />
  );
}

function PhotoReview({ title, restoredContent }) {
  const { translateMessage } = useLocalizer();
  const photoImport = usePhotoImport(restoredContent);
  const { review, days, isImporting, importProgress, saveProgress } = photoImport;

  if (isImporting || saveProgress) {
    return (
      <ScreenLayout title={title}>
        <ScrollContent>
          <ProgressCard
            label={translateMessage(saveProgress ? 'photoImport.saving' : 'photoImport.reading')}
            fraction={(saveProgress ?? importProgress)?.fraction}
            onCancel={saveProgress && photoImport.cancelSave}
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }

  const addAction = {
    icon: 'image-plus',
    label: translateMessage('attachments.addPhoto'),
    disabled: review.attachments.length >= MAX_PHOTOS_PER_IMPORT,
    onPress: photoImport.addPhotos,
  };
  const changedBlocks = days.flatMap(({ blocks }) => blocks.filter(isChangedBlock));
  const isEmpty = review.attachments.length + changedBlocks.length === 0;
  const footer = (
    <ReviewFooter
      blockCount={changedBlocks.filter(({ isStored }) => !isStored).length}
      photoCount={sumValues(changedBlocks, ({ photos }) => photos.length)}
      onSave={photoImport.saveReview}
    />
  );
  return (
    <ScreenLayout title={title} actions={isEmpty ? [] : [addAction]} footer={!isEmpty && footer}>
      <ReviewList photoImport={photoImport} isEmpty={isEmpty} />
    </ScreenLayout>
  );
}
