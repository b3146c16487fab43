import { Divider } from 'react-native-paper';

import { RecordCounts } from './RecordCounts';
import { WarningList } from './WarningList';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

/** `children` appear above the content of the file. */
export function BackupResult({ result, children }) {
  const { translateMessage, formatDate, formatFileSize } = useLocalizer();
  return (
    <>
      <Notice
        tone="success"
        title={translateMessage('backup.readyTitle')}
        message={[
          translateMessage('backup.readyMessage'),
          result.includesAttachments && translateMessage('backup.locationWarning'),
        ]
          .filter(Boolean)
          .join(' ')}
      />
      {!result.includesAttachments && (
        <Notice tone="warning" message={translateMessage('backup.attachmentsOmitted')} />
      )}
      <WarningList
        title={translateMessage('backup.missingTitle', { count: result.missingFiles.length })}
        items={result.missingFiles}
        formatItem={({ date, fileName }) => `${formatDate(date, 'medium')}: ${fileName}`}
      />
      {children}
      <SectionCard title={translateMessage('restore.contentTitle')}>
        <SecondaryText>{`${result.fileName}\n${formatFileSize(result.sizeBytes)}`}</SecondaryText>
        <Divider />
        <RecordCounts counts={result.counts} />
      </SectionCard>
    </>
  );
}
