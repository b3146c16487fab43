import { allowWarnings } from '../../../testing/warnings';
import { answerDialog, getButton, getText } from '../controls';
import { chooseFiles, createJsonFile, downloadFile } from '../files';

export async function visitBackupScreens({
  page,
  translateMessage,
  pressButton,
  goBack,
  inspectScreen,
}) {
  const findButton = (key) => getButton(page, translateMessage(key));
  const findText = (key) => getText(page, translateMessage(key));
  allowWarnings(/reason markerMissing/);

  await pressButton('automaticBackup.title');
  await pressButton('restore.directory.choose');
  await inspectScreen(
    'automatic-backup',
    findButton('automaticBackup.runBackup').and(page.getByRole('button', { disabled: false })),
  );
  await goBack();
  await pressButton('restore.fromDirectory');
  await inspectScreen('restore-snapshots', findText('restore.directory.newest'));
  await goBack();

  await pressButton('settings.backup');
  await inspectScreen('backup', findButton('common.share'));
  const backup = JSON.parse((await downloadFile(page, findButton('common.share'))).bytes);
  await answerDialog(page, translateMessage('backup.sent'));
  await goBack();
  await chooseFiles(page, () => pressButton('settings.restore'), createJsonFile({}));
  await inspectScreen('restore-invalid', findText('errors.BACKUP_INVALID'));

  const { blocks } = backup.reports.find(({ status }) => status === 'final');
  blocks.push({ ...blocks[0], id: 'added', description: `Review ${'regulation'.repeat(8)}` });
  backup.notes[0].body += '\nThe room is booked.';
  await chooseFiles(page, () => pressButton('restore.file.chooseAnother'), createJsonFile(backup));
  await inspectScreen('restore-preview', findButton('restore.merge'));
  await pressButton('restore.merge');
  await inspectScreen('merge-review', findButton('merge.finish'));
  await pressButton('merge.finish');
  await inspectScreen('restore-result', findButton('common.done'));
}
