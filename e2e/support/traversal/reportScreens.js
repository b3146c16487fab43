import { answerDialog, getButton, getField, getHeading, getRadio, getText } from '../controls';

export async function visitReportScreens({
  page,
  translateMessage,
  pressButton,
  goBack,
  inspectScreen,
}) {
  await inspectScreen('history', getButton(page, /Register incoming/));
  await getRadio(page, translateMessage('periods.year')).click();
  await inspectScreen('history-year', getButton(page, /^O.tober 2026/));
  await getButton(page, new RegExp(`^${translateMessage('summary.title')}`)).click();
  await inspectScreen('summary', getHeading(page, /^Orderly/));
  await pressButton('statuses.permission');
  await inspectScreen(
    'absence-editor',
    getText(page, translateMessage('absence.absentCount', { count: 2 })),
  );
  await goBack();
  await goBack();
  await getRadio(page, translateMessage('periods.week')).click();
  await inspectScreen('history-week', page.locator('[aria-current=date]'));
  await pressButton('reportSearch.title');
  await inspectScreen('report-search', page.getByRole('searchbox'));
  await getButton(page, /Register incoming/).click();
  await inspectScreen('report-editor', getButton(page, 'IMG_0001.jpg').locator('img'));
  await pressButton('templates.label');
  await inspectScreen('template-dialog', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('common.cancel'));
  await pressButton('common.moreActions');
  await inspectScreen('report-menu', page.getByRole('menu'));
  await page.getByRole('menuitem').last().click();
  await inspectScreen('delete-dialog', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('common.cancel'));
  await getButton(page, 'IMG_0001.jpg').click();
  await inspectScreen('photo-viewer', getText(page, /IMG_0001.jpg ·/));
  await goBack();
  await getButton(page, /^Attendance/).click();
  await inspectScreen('pdf-viewer', page.getByRole('img').first());
  await goBack();

  await getButton(page, /^08:00/).click();
  await inspectScreen('block-editor', getField(page, translateMessage('block.description')));
  await getButton(page, translateMessage('block.insertFromNote')).first().click();
  await inspectScreen('note-picker', getButton(page, /^Circular/));
  await goBack();
  await goBack();
  await pressButton('report.addBlock');
  await getField(page, translateMessage('block.description')).fill('re');
  await pressButton('common.save');
  await inspectScreen('block-errors', getButton(page, 'Register incoming letters'));
  await goBack();
  await answerDialog(page, translateMessage('editor.discard'));
  await getHeading(page, translateMessage('report.title')).waitFor();
  await goBack();
  await goBack();
  await page.locator('[aria-current=date]').click();
  await inspectScreen('report-empty', getButton(page, translateMessage('report.copyPrevious')));
  await goBack();
}
