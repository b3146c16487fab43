import { ReviewPhotoStrip } from './ReviewPhotoStrip';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionButton } from '../common/ActionButton';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

/** The `photos` of one `status` other than `assigned`. `action` is optional ActionButton props. */
export function PendingPhotosCard({ status, photos, action, onSelectPhoto }) {
  const { translateMessage } = useLocalizer();
  return (
    photos.length > 0 && (
      <SectionCard title={translateMessage(`photoImport.${status}Title`)}>
        <SecondaryText>
          {translateMessage(`photoImport.${status}Message`, { count: photos.length })}
        </SecondaryText>
        <ReviewPhotoStrip photos={photos} onSelectPhoto={onSelectPhoto} />
        {action && <ActionButton mode="tonal" {...action} />}
      </SectionCard>
    )
  );
}
