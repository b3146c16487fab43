const allowedPatterns = [];

/** Permits the current test to log warnings that match `patterns`. Any other warning fails it. */
export function allowWarnings(...patterns) {
  allowedPatterns.push(...patterns);
}

/** Returns the `messages` that the finished test did not permit, and clears its permissions. */
export function takeUnexpectedWarnings(messages) {
  const patterns = allowedPatterns.splice(0);
  return messages.filter((message) => !patterns.some((pattern) => pattern.test(message)));
}
