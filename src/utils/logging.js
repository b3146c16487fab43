/** Logs an `error` that the caller has handled and does not rethrow. */
export function logWarning(message, error) {
  console.warn(message, error);
}
