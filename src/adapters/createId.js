import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

export function createId() {
  // Without `random`, uuid reads the global `crypto`, which Hermes lacks.
  return createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
