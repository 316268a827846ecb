/**
 * Returns the fields of `values` that differ from loadedRow, or all of them for
 * a new row. Sending only these keeps what another administrator saved meanwhile.
 */
export function pickChangedFields(values, loadedRow = {}) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(loadedRow[name]),
    ),
  );
}
