// react-native-paper-dates identifies a day as `<prefix><year>-<zero-based month>-<day>`.
const DAY_ID_PREFIX = 'react-native-paper-dates-day-';

/** Moves the open date picker to the month of `date` (`yyyy-MM-dd`) and returns the day's button. */
export async function navigateToDay(page, date) {
  const [year, month, day] = date.split('-').map(Number);
  const firstDay = page.getByTestId(new RegExp(`^${DAY_ID_PREFIX}`)).first();
  const firstDayId = await firstDay.getAttribute('data-testid');
  const [shownYear, shownMonthIndex] = firstDayId.match(/\d+/g).map(Number);
  const monthOffset = (year - shownYear) * 12 + (month - 1 - shownMonthIndex);
  const direction = monthOffset < 0 ? 'prev' : 'next';
  for (let clickCount = 0; clickCount < Math.abs(monthOffset); clickCount += 1) {
    await page.getByTestId(`react-native-paper-dates-${direction}-month`).click();
  }
  return page.getByTestId(`${DAY_ID_PREFIX}${year}-${month - 1}-${day}`);
}

/** Selects `date` (`yyyy-MM-dd`) in the open date picker and confirms. */
export async function pickDate(page, date) {
  await (await navigateToDay(page, date)).click();
  await page.getByTestId('picker-confirm').click();
}

/** Sets the hour in the open time picker and confirms. */
export async function pickHour(page, hour) {
  const hourInput = page.getByRole('dialog').getByRole('textbox').first();
  // Focusing removes a leading zero, which would undo the selection that `fill` makes.
  await hourInput.focus();
  await hourInput.fill(String(hour));
  await page.getByTestId('picker-confirm').click();
}
