import { answerDialog, getButton, getField, getHeading, getTab } from '../controls';

export async function visitProfileScreens({
  page,
  translateMessage,
  pressButton,
  goBack,
  inspectScreen,
}) {
  await getTab(page, translateMessage('tabs.profile')).click();
  await inspectScreen('profile', getButton(page, translateMessage('profile.editTitle')));
  await pressButton('profile.editTitle');
  await inspectScreen('profile-editor', getField(page, translateMessage('profile.fullName')));
  await goBack();
  await pressButton('categories.title');
  await inspectScreen('category-list', getButton(page, /^Orderly/));
  await getButton(page, /^Orderly/).click();
  await inspectScreen('category-editor', getField(page, translateMessage('categories.name')));
  await pressButton('categoryTasks.title');
  await inspectScreen('category-tasks', page.getByRole('checkbox').first());
  await goBack();
  await goBack();
  await goBack();
  await pressButton('settings.workingDays');
  await inspectScreen('working-days', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('common.cancel'));
  await pressButton('about.title');
  await inspectScreen('about', getHeading(page, translateMessage('about.dataTitle')));
  await goBack();
}
