/** Returns an error as a native module rejects with it. */
export const createCodedError = (code, message) => Object.assign(new Error(message), { code });
