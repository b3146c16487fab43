import { createTestEnvironment } from './createTestEnvironment';

/** Registers Jest hooks that give each test a new environment. Returns `getEnvironment()`. */
export function setUpEnvironment(options) {
  let environment;
  beforeEach(async () => {
    environment = await createTestEnvironment(options);
  });
  afterEach(() => environment.dispose());
  return () => environment;
}
