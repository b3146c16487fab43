import { AppError, ErrorCode } from '../../src/domain/errors';

const listeners = new Set();

/** The dev server was unreachable, refused a request or failed for a cause other than its input. */
export class ServerFailure extends AppError {
  constructor(message) {
    super(ErrorCode.UNEXPECTED, message);
  }
}

/** Calls `listener(failure)` after each request, with null if the server handled it. */
export function addServerListener(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function notifyServerListeners(failure) {
  listeners.forEach((listener) => listener(failure));
}
