import {ApiError} from '@api/ApiError';

export function createNotFoundError(message) {
  return new ApiError(404, {code: 'not_found', message});
}

export function createConflictError(code, message, details) {
  return new ApiError(409, {code, message, ...details});
}

export function createUnauthorizedError(code, message) {
  return new ApiError(401, {code, message});
}

/** @param {Record<string, string>} fieldErrors */
export function createValidationError(fieldErrors) {
  const message = Object.entries(fieldErrors)
    .map(([fieldName, error]) => `${fieldName}: ${error}`)
    .join('; ');
  return new ApiError(422, {code: 'validation_failed', message, fieldErrors});
}
