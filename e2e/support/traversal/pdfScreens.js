import { answerDialog } from '../controls';

export async function visitPdfScreens({
  page,
  translateMessage,
  pressButton,
  goBack,
  inspectScreen,
}) {
  await pressButton('history.monthlyPdf');
  await inspectScreen('monthly-pdf', page.getByRole('checkbox').first());
  await pressButton('monthlyPdf.chooseMonth');
  await inspectScreen('month-dialog', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('common.cancel'));
  await pressButton('monthlyPdf.generate');
  await inspectScreen('pdf-preview', page.getByLabel(/^Page 1 of/));
  await goBack();
  await goBack();
}
