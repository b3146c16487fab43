import { useLocalizer } from '../../contexts/LocalizerContext';
import { hasOtherCaptureDate } from '../../domain/attachments';
import { Notice } from '../common/Notice';

/** Points out those of `attachments` that were not taken on `date`. */
export function CaptureDateNotice({ date, attachments }) {
  const { translateMessage, formatDate } = useLocalizer();
  const captureDates = attachments
    .filter((attachment) => hasOtherCaptureDate(attachment, date))
    .map(({ captureDate }) => captureDate);
  if (captureDates.length === 0) {
    return null;
  }
  const dates = [...new Set(captureDates)]
    .sort()
    .map((item) => formatDate(item, 'long'))
    .join(', ');
  return (
    <Notice
      tone="warning"
      message={translateMessage('attachments.otherDate', { count: captureDates.length, dates })}
    />
  );
}
