import { SnapshotList } from './SnapshotList';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';

/** The first step of a restore. `failure` is optional Notice props. */
export function BackupChooser({
  isFromDirectory,
  installations,
  failure,
  openPicker,
  openSnapshot,
}) {
  const { translateMessage } = useLocalizer();
  const translateText = (key) =>
    translateMessage(`restore.${isFromDirectory ? 'directory' : 'file'}.${key}`);

  if (installations?.length > 0) {
    return (
      <>
        <Notice
          title={translateText('listTitle')}
          message={translateMessage('restore.chooseMessage')}
          {...failure}
        />
        {installations.map((installation) => (
          <SnapshotList
            key={installation.uri}
            installation={installation}
            onSelect={(snapshotIndex) => openSnapshot(installation, snapshotIndex)}
          />
        ))}
        <ActionButton mode="text" label={translateText('chooseAnother')} onPress={openPicker} />
      </>
    );
  }
  return (
    <EmptyState
      icon={failure ? 'file-alert-outline' : 'backup-restore'}
      title={translateText(installations ? 'emptyTitle' : 'title')}
      message={
        installations ? translateText('emptyMessage') : translateMessage('restore.chooseMessage')
      }
      {...failure}
    >
      <ActionButton
        label={translateText(failure || installations ? 'chooseAnother' : 'choose')}
        onPress={openPicker}
      />
    </EmptyState>
  );
}
