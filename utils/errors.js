/** An expected failure whose `message` is written for the user. */
export class UserError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'UserError';
    this.code = code;
  }
}

/** Also accepts the serialized errors that RTK Query returns. */
export const isUserError = error => error?.name === 'UserError';

export const getUserMessage = (error, fallbackMessage) =>
  isUserError(error) ? error.message : fallbackMessage;

/** Logs the error's type only, because its message can contain user data. */
export const logError = (operationName, error) => {
  console.warn(`${operationName} failed: ${error?.code ?? error?.name}`);
};

/** Awaits `operation`, whose failure is logged and must not affect the caller. */
export const logFailure = async (operationName, operation) => {
  try {
    await operation();
  } catch (error) {
    logError(operationName, error);
  }
};
