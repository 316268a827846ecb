/** Returns the user's words for an ApiError's code. */
export function getErrorMessage(t, error) {
  return t([`errors.${error.code}`, 'errors.unknown']);
}
