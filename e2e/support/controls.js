// Role locators skip the screens below the current one, which are aria-hidden.
const createLocatorFactory = (role) => (scope, name) =>
  scope.getByRole(role, { name, exact: true });

export const getButton = createLocatorFactory('button');
export const getField = createLocatorFactory('textbox');
export const getHeading = createLocatorFactory('heading');
export const getRadio = createLocatorFactory('radio');
export const getTab = createLocatorFactory('tab');

/** Locates text on the current screen. A string must match an element's whole text. */
export function getText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getField(page, label).fill(text);
  }
}

export async function chooseMenuItem(page, menuButton, itemName) {
  await menuButton.click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

export async function chooseOption(page, rowName, optionName) {
  await getButton(page, rowName).click();
  await getRadio(page, optionName).click();
}

export function answerDialog(page, buttonName) {
  return getButton(page.getByRole('dialog'), buttonName).click();
}
