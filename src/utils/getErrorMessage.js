/** Returns the user's words for an ApiError's code, filled in with its details. */
export function getErrorMessage(t, error) {
  return t([`errors.${error.code}`, 'errors.unknown'], {
    replace: error.details,
  });
}
