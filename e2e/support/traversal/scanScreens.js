import { createProsePage } from '../../../testing/fixtures/samplePages';
import { createTextPdf } from '../../../testing/fixtures/scanDocuments';
import { answerDialog, getButton, getField, getTab } from '../controls';
import { chooseFiles } from '../files';
import { LONG_FILE_NAME } from './dataset';

export async function visitScanScreens({
  page,
  translateMessage,
  pressButton,
  goBack,
  inspectScreen,
}) {
  await getTab(page, translateMessage('tabs.notes')).click();
  await pressButton('notes.scanText');
  const pdfButton = getButton(page, translateMessage('scan.choosePdf'));
  await inspectScreen('scan-file', pdfButton);
  const buffer = await createTextPdf([createProsePage({ paragraphCount: 1 })]);
  await chooseFiles(page, pdfButton, { name: LONG_FILE_NAME, mimeType: 'application/pdf', buffer });
  await inspectScreen('scan-range', getField(page, translateMessage('scan.lastPage')));
  await pressButton('scan.start');
  await inspectScreen('scan-result', getField(page, translateMessage('scan.recognizedText')));
  await goBack();
  await answerDialog(page, translateMessage('editor.discard'));
}
