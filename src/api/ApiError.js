export class ApiError extends Error {
  /**
   * @param {number} status HTTP status, or 0 if the API did not answer.
   * @param {import('./schema').components['schemas']['ErrorResponse']} body
   */
  constructor(status, {code, message, fieldErrors, ...details}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors ?? {};
    this.details = details;
  }
}

export function createConnectionError(message) {
  return new ApiError(0, {code: 'no_connection', message});
}

export function isConnectionError(error) {
  return error?.code === 'no_connection';
}
