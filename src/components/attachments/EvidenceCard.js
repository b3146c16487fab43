import { memo } from 'react';

import { AttachmentStrip } from './AttachmentStrip';
import { CaptureDateNotice } from './CaptureDateNotice';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { MAX_ATTACHMENTS_PER_BLOCK } from '../../domain/limits';
import { ActionTiles } from '../common/ActionTiles';
import { ProgressPanel } from '../common/ProgressPanel';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

const PICKERS = [
  { pickerName: 'library', icon: 'image-plus', labelKey: 'attachments.addPhoto' },
  { pickerName: 'camera', icon: 'camera-outline', labelKey: 'attachments.takePhoto' },
  { pickerName: 'documents', icon: 'file-pdf-box', labelKey: 'attachments.addPdf' },
];

/** `date` is the report's. `attachmentEditor` is the result of `useAttachmentEditor`. */
export const EvidenceCard = memo(function EvidenceCard({ date, attachmentEditor }) {
  const { translateMessage } = useLocalizer();
  const { attachments, isImporting, progress, addAttachments, removeAttachment } = attachmentEditor;
  const counts = { count: attachments.length, limit: MAX_ATTACHMENTS_PER_BLOCK };

  return (
    <SectionCard title={translateMessage('attachments.title')}>
      <SecondaryText>
        {translateMessage(counts.count > 0 ? 'attachments.count' : 'attachments.hint', counts)}
      </SecondaryText>
      <ActionTiles
        actions={PICKERS.map(({ pickerName, icon, labelKey }) => ({
          icon,
          label: translateMessage(labelKey),
          disabled: isImporting || counts.count >= counts.limit,
          onPress: () => addAttachments(pickerName),
        }))}
      />
      {isImporting && (
        <ProgressPanel
          label={translateMessage('attachments.importing')}
          fraction={progress.fraction}
        />
      )}
      <CaptureDateNotice date={date} attachments={attachments} />
      <AttachmentStrip date={date} attachments={attachments} onRemove={removeAttachment} />
    </SectionCard>
  );
});
