import { createDatedPhoto } from '../../../testing/fixtures/datedPhotos';
import { answerDialog, getButton } from '../controls';
import { chooseFiles } from '../files';

/** Starts and ends on History. */
export async function visitPhotoImportScreens({
  page,
  translateMessage,
  pressButton,
  goBack,
  inspectScreen,
}) {
  const photos = await Promise.all([
    createDatedPhoto('stored-block.jpg', '2026-10-12 08:20'),
    createDatedPhoto('new-block.jpg', '2026-10-14 13:20'),
    createDatedPhoto('undated.jpg'),
  ]);
  await chooseFiles(page, () => pressButton('photoImport.title'), photos);
  await pressButton('photoImport.details');
  await pressButton('common.save');
  await inspectScreen('photo-review', page.getByRole('alert'));
  await getButton(page, 'new-block.jpg').click();
  await inspectScreen('photo-dialog', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('common.cancel'));
  await goBack();
  await answerDialog(page, translateMessage('editor.discard'));
}
