import {createFormatters} from '@utils/formatters';
import {normalizeSearchText} from '@utils/normalizeSearchText';

const collator = new Intl.Collator('en');

export function getFormatters(organization) {
  return createFormatters('en', organization.settings.timeZone);
}

export function sortRows(rows, getSortKey) {
  return [...rows].sort((first, second) =>
    collator.compare(getSortKey(first), getSortKey(second)),
  );
}

/** The cursor is the index of the next page's first row. */
export function buildPage(rows, {limit, cursor}) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}

/** Returns whether row has the query's value in each of fieldNames that the query sets. */
export function matchesFields(row, query, fieldNames) {
  return fieldNames.every(name => (query[name] ?? row[name]) === row[name]);
}

export function matchesRange(localDate, {rangeStart, rangeEnd}) {
  return (
    localDate >= (rangeStart ?? localDate) &&
    localDate <= (rangeEnd ?? localDate)
  );
}

/** Returns whether name contains each word of search, or one of codes starts with it. */
export function matchesSearch(name, codes, search = '') {
  const searchText = normalizeSearchText(search);
  return (
    searchText
      .split(/\s+/)
      .every(word => normalizeSearchText(name).includes(word)) ||
    codes.some(code => code?.toLowerCase().startsWith(searchText))
  );
}
