import { manageEnvironments } from './manageEnvironments';

/** Registers Jest hooks that give each test a new environment. Returns `getEnvironment()`. */
export function setUpEnvironment(options) {
  const createEnvironment = manageEnvironments();
  let environment;
  beforeEach(async () => {
    environment = await createEnvironment(options);
  });
  return () => environment;
}
