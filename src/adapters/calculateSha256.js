import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Resolves to the digest of `bytes` in lowercase hexadecimal. */
export async function calculateSha256(bytes) {
  const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
