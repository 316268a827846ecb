import * as yup from 'yup';
import {addDays} from '@utils/formatters';
import {countSeriesShifts, getWeekday} from './calendar';

const MAX_SERIES_WEEK_COUNT = 26;

export function buildInitialValues({shift, associate = null, date}) {
  return {
    associate,
    date: shift?.date ?? date,
    start: shift?.start ?? '09:00',
    end: shift?.end ?? '17:00',
    jobId: shift?.jobId ?? null,
    isRepeating: false,
    weekdays: [],
    untilDate: null,
  };
}

/** Returns the values of a series on the weekday of `date`, for four weeks. */
export function buildSeriesDefaults(date) {
  return {weekdays: [getWeekday(date)], untilDate: addDays(date, 4 * 7 - 1)};
}

export function buildShift({associate, date, start, end, jobId}) {
  return {associateId: associate.id, date, start, end, jobId};
}

export function isSeriesRangeValid({date, untilDate}) {
  return (
    date <= untilDate && untilDate < addDays(date, MAX_SERIES_WEEK_COUNT * 7)
  );
}

export function buildValidationSchema(t) {
  const buildSeriesRule = (message, isValid) =>
    yup
      .mixed()
      .nullable()
      .test(
        'series',
        message,
        (_, {parent}) => !parent.isRepeating || isValid(parent),
      );
  return yup.object({
    associate: yup.mixed().required(t('validation.required')),
    end: yup
      .string()
      .notOneOf([yup.ref('start')], t('schedules.editor.endEqualsStart')),
    untilDate: buildSeriesRule(
      t('schedules.repeat.untilRange', {weekCount: MAX_SERIES_WEEK_COUNT}),
      isSeriesRangeValid,
    ),
    weekdays: buildSeriesRule(
      t('schedules.repeat.noWeekday'),
      values => !isSeriesRangeValid(values) || countSeriesShifts(values) > 0,
    ),
  });
}
