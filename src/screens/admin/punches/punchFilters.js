import {addDays} from '@utils/formatters';

const QUERIES_BY_FILTER = {
  all: {},
  needsReview: {needsReview: true},
  flagged: {flagged: true},
  rejected: {rejected: true},
};

/** The route parameters of the Punches tab. The range holds inclusive local dates. */
export const DEFAULT_PARAMS = {
  filter: 'all',
  associate: null,
  rangeStart: null,
  rangeEnd: null,
};

export function buildFilterOptions(t) {
  return Object.keys(QUERIES_BY_FILTER).map(value => ({
    value,
    label: t(`punches.filters.${value}`),
  }));
}

/** @returns {import('@api/punches').PunchFilter} */
export function buildPunchFilter({filter, associate, rangeStart, rangeEnd}) {
  return {
    ...QUERIES_BY_FILTER[filter],
    // Earlier versions of a corrected punch are in its detail.
    superseded: false,
    associateId: associate?.id,
    rangeStart: rangeStart ?? undefined,
    rangeEnd: rangeEnd ?? undefined,
  };
}

export function buildRangePresets(today) {
  const yesterday = addDays(today, -1);
  return {
    any: {rangeStart: null, rangeEnd: null},
    today: {rangeStart: today, rangeEnd: today},
    yesterday: {rangeStart: yesterday, rangeEnd: yesterday},
    week: {rangeStart: addDays(today, -6), rangeEnd: today},
  };
}

/** Sets one bound of the range, and moves the other if it would cross. */
export function setRangeBound(params, name, date) {
  const result = {...params, [name]: date};
  const {rangeStart, rangeEnd} = result;
  return rangeStart && rangeEnd && rangeStart > rangeEnd
    ? {...result, rangeStart: date, rangeEnd: date}
    : result;
}

export function formatRange(
  t,
  {formatDate, formatDateRange},
  {rangeStart, rangeEnd},
) {
  if (!rangeEnd) {
    return t('punches.filters.since', {date: formatDate(rangeStart)});
  }
  if (!rangeStart) {
    return t('punches.filters.until', {date: formatDate(rangeEnd)});
  }
  return rangeStart === rangeEnd
    ? formatDate(rangeStart)
    : formatDateRange(rangeStart, rangeEnd);
}
