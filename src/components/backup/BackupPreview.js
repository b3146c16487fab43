import { Divider, Text } from 'react-native-paper';

import { RecordCounts } from './RecordCounts';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionButton } from '../common/ActionButton';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';
import { ProfileSummary } from '../profile/ProfileSummary';

const RESTORE_MODES = ['merge', 'replaceAll'];

export function BackupPreview({ backup, onChooseFile }) {
  const { translateMessage, formatDate } = useLocalizer();
  const creationText = translateMessage('restore.createdAt', {
    dateTime: formatDate(backup.exportedAt, 'dateTime'),
  });
  return (
    <>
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
      <ActionButton
        mode="text"
        label={translateMessage('restore.chooseAnotherFile')}
        onPress={onChooseFile}
      />
    </>
  );
}
