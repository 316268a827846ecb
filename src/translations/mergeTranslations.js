/** Merges the per-feature files, each of which can add to the `errors` section. */
export function mergeTranslations(files) {
  return {
    ...Object.assign({}, ...files),
    errors: Object.assign({}, ...files.map(file => file.errors)),
  };
}
