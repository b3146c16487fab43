/** For a test that calls `page.clock`. It gets its own context, because a clock cannot be removed. */
export const CLOCK_TEST = { tag: '@clock' };

/** For a test that only `npm run test:large` runs. */
export const LARGE_TEST = { tag: '@large' };
