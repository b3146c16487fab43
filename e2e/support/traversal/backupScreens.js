import { allowWarnings } from '../../../testing/warnings';
import { getButton, getText } from '../controls';
import { chooseFiles, createJsonFile, downloadFile } from '../files';

export async function visitBackupScreens({
  page,
  translateMessage,
  pressButton,
  goBack,
  inspectScreen,
}) {
  allowWarnings(/reason markerMissing/);
  await pressButton('settings.backup');
  const shareButton = getButton(page, translateMessage('common.share'));
  await inspectScreen('backup', shareButton);
  const { filePath } = await downloadFile(page, shareButton);
  await goBack();
  await chooseFiles(page, () => pressButton('settings.restore'), createJsonFile({}));
  await inspectScreen('restore-invalid', getText(page, translateMessage('errors.BACKUP_INVALID')));
  await chooseFiles(page, () => pressButton('restore.chooseAnotherFile'), filePath);
  await inspectScreen('restore-preview', getButton(page, translateMessage('restore.merge')));
  await pressButton('restore.merge');
  await inspectScreen('restore-result', getButton(page, translateMessage('common.done')));
}
