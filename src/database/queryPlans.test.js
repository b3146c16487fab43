import { setUpEnvironment } from '../../testing/setUpEnvironment';
import { getPeriod } from '../domain/periods';

let queryPlans = [];

const getEnvironment = setUpEnvironment({
  overrideAdapters: ({ openDatabase }) => ({
    async openDatabase() {
      const driver = await openDatabase();
      async function getAllAsync(sql, parameters) {
        const steps = await driver.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
        queryPlans.push(steps.map((step) => step.detail));
        return driver.getAllAsync(sql, parameters);
      }
      return { ...driver, getAllAsync };
    },
  }),
});

test.each([
  ['History', ({ reportService }) => reportService.listSummaries(getPeriod('year', '2026-01-01'))],
  ['report search', ({ reportService }) => reportService.searchReports('budget review', 50)],
  ['the note list', ({ noteService }) => noteService.searchNotes('', 50)],
  ['note search', ({ noteService }) => noteService.searchNotes('budget', 50)],
])('%s loads with one statement that reads every table through an index', async (_, loadList) => {
  queryPlans = [];

  await loadList(getEnvironment().services);

  expect(queryPlans).toHaveLength(1);
  const accessSteps = queryPlans[0].filter((step) => /^(SCAN|SEARCH|USE TEMP)/.test(step));
  expect(accessSteps).not.toEqual([]);
  expect(accessSteps.filter((step) => !/USING (COVERING )?INDEX/.test(step))).toEqual([]);
});
