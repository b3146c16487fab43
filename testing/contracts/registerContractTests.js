import { createContractContext, createContractFixtures } from './contractContext';

/** Registers one Jest test per case, on the target that `getTarget()` returns. */
export function registerContractTests(contractCases, getTarget) {
  const fixturesPromise = createContractFixtures();

  for (const { title, run, inspectResult, expected } of contractCases) {
    test(title, async () => {
      const result = await run(await createContractContext(getTarget(), await fixturesPromise));

      expect(inspectResult ? await inspectResult(result) : result).toEqual(expected);
    });
  }
}
