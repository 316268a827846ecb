/** Joins the non-empty details of a row into one line. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
