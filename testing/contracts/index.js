import { DATABASE_CASES } from './databaseContract';
import { FILE_SYSTEM_CASES } from './fileSystemContract';
import { IMAGE_PROCESSOR_CASES } from './imageProcessorContract';
import { BACKUP_DIRECTORY_CASES, CRYPTO_CASES, INTERFACE_CASES } from './otherContracts';

// A case is `{ title, run, inspectResult, expected }`. `run(context)` is serialized for the browser,
// so it can use only its parameter. The optional `inspectResult(result)` runs in Node.

/** The cases for the adapters of `createTestEnvironment`. */
export const SERVICE_ADAPTER_CASES = [
  ...FILE_SYSTEM_CASES,
  ...DATABASE_CASES,
  ...IMAGE_PROCESSOR_CASES,
  ...BACKUP_DIRECTORY_CASES,
  ...CRYPTO_CASES,
];

export const ALL_ADAPTER_CASES = [...SERVICE_ADAPTER_CASES, ...INTERFACE_CASES];
