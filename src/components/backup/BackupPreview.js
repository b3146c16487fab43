import { Divider, Text } from 'react-native-paper';

import { RecordCounts } from './RecordCounts';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';
import { ProfileSummary } from '../profile/ProfileSummary';

const RESTORE_MODES = ['merge', 'replaceAll'];

export function BackupPreview({ backup }) {
  const { translateMessage, formatDate, formatPeriod } = useLocalizer();
  const { period, damagedSnapshots = [] } = backup;
  const creationText = translateMessage('restore.createdAt', {
    dateTime: formatDate(backup.exportedAt, 'dateTime'),
  });
  return (
    <>
      {damagedSnapshots.length > 0 && (
        <Notice
          tone="warning"
          message={translateMessage('restore.directory.damagedSnapshots', {
            count: damagedSnapshots.length,
            dateTimes: damagedSnapshots
              .map(({ dateTime }) => formatDate(dateTime, 'dateTime'))
              .join('; '),
          })}
        />
      )}
      {backup.lacksFiles && (
        <Notice tone="warning" message={translateMessage('restore.lacksFiles')} />
      )}
      {period && (
        <Notice
          title={translateMessage('restore.periodTitle', { period: formatPeriod(period) })}
          message={translateMessage('restore.periodMessage')}
        />
      )}
      <SectionCard title={translateMessage('restore.contentTitle')}>
        <SecondaryText>{[backup.fileName, creationText].filter(Boolean).join('\n')}</SecondaryText>
        <Divider />
        <ProfileSummary profile={backup.profile} nameVariant="titleSmall" />
        <Divider />
        <RecordCounts counts={backup.counts} />
      </SectionCard>
      <SectionCard>
        {RESTORE_MODES.map((mode) => (
          <SecondaryText key={mode}>
            <Text style={layoutStyles.bold}>{`${translateMessage(`restore.${mode}`)}: `}</Text>
            {translateMessage(`restore.${mode}Hint`)}
          </SecondaryText>
        ))}
      </SectionCard>
    </>
  );
}
