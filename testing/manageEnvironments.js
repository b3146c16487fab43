import { createTestEnvironment } from './createTestEnvironment';

/** Returns a `createTestEnvironment` whose results are disposed after each Jest test. */
export function manageEnvironments() {
  const environments = [];
  afterEach(() => Promise.all(environments.splice(0).map(({ dispose }) => dispose())));

  return async function createEnvironment(options) {
    environments.push(await createTestEnvironment(options));
    return environments.at(-1);
  };
}
