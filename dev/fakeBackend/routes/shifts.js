import moment from 'moment-timezone';
import {isOvernightShift} from '@kiosk/shifts';
import {addDays} from '@utils/formatters';
import {buildCrudHandlers} from '../buildCrudHandlers';
import {getRow, listRows} from '../database';
import {createConflictError, createValidationError} from '../errors';
import {
  buildPage,
  getFormatters,
  matchesFields,
  matchesRange,
  sortRows,
} from '../queries';
import {matchesAssociate} from './associates';

const MAX_SERIES_DAY_COUNT = 26 * 7;
const getSortKey = shift =>
  `${shift.localStart} ${shift.associate.displayName}`;

/** Returns wall-clock time as YYYY-MM-DDTHH:mm, which compares with localStart and localEnd. */
export function getLocalDateTime(organization, time) {
  const {getLocalDate, getLocalTime} = getFormatters(organization);
  return `${getLocalDate(time)}T${getLocalTime(time)}`;
}

function expandShift(shift, {organization}) {
  return {
    ...shift,
    associate: organization.associates.get(shift.associateId),
    job: organization.jobs.get(shift.jobId),
    localStart: `${shift.date}T${shift.start}`,
    localEnd: `${addDays(shift.date, isOvernightShift(shift) ? 1 : 0)}T${shift.end}`,
  };
}

/** Returns the expanded shifts in start order, of one associate if associateId is given. */
export function listShifts(context, associateId) {
  const shifts = listRows(context.organization, 'shifts')
    .filter(shift => matchesFields(shift, {associateId}, ['associateId']))
    .map(shift => expandShift(shift, context));
  return sortRows(shifts, getSortKey);
}

function validateReferences({associateId, jobId}, organization, storedShift) {
  if (
    associateId !== storedShift?.associateId &&
    !getRow(organization, 'associates', associateId).active
  ) {
    throw createConflictError(
      'shift_associate_inactive',
      `Associate ${associateId} is inactive`,
    );
  }
  if (
    jobId &&
    jobId !== storedShift?.jobId &&
    !getRow(organization, 'jobs', jobId).active
  ) {
    throw createConflictError('shift_job_inactive', `Job ${jobId} is inactive`);
  }
}

function validateShift(shift, context, storedShift) {
  validateReferences(shift, context.organization, storedShift);
  if (shift.start === shift.end) {
    throw createValidationError({
      end: `must differ from start, got ${shift.end}`,
    });
  }
  const {localStart, localEnd} = expandShift(shift, context);
  const overlappingShift = listShifts(context, shift.associateId).find(
    other =>
      other.id !== shift.id &&
      other.localStart < localEnd &&
      localStart < other.localEnd,
  );
  if (overlappingShift) {
    const {id, date, start, end} = overlappingShift;
    throw createConflictError(
      'shift_overlap',
      `The shift overlaps shift ${id}`,
      {
        conflictingShift: {date, start, end},
      },
    );
  }
}

function createSeries(context) {
  const {untilDate, weekdays, ...fields} = context.body;
  const dayCount =
    moment.utc(untilDate).diff(moment.utc(fields.date), 'days') + 1;
  if (dayCount < 1 || dayCount > MAX_SERIES_DAY_COUNT) {
    throw createValidationError({
      untilDate: `must be 0 to ${MAX_SERIES_DAY_COUNT - 1} days after date, got ${dayCount - 1}`,
    });
  }
  const shifts = Array.from({length: dayCount}, (_, index) => ({
    ...fields,
    date: addDays(fields.date, index),
  })).filter(shift => weekdays.includes(moment.utc(shift.date).day()));
  if (shifts.length === 0) {
    throw createValidationError({
      weekdays: 'must match a day from date to untilDate',
    });
  }
  shifts.forEach(shift => validateShift(shift, context));
  shifts.forEach(shift =>
    context.database.insertRow(context.organization, 'shifts', shift),
  );
  return {createdCount: shifts.length};
}

function getWeekSchedules(context) {
  const {organization, query} = context;
  const week = {
    rangeStart: query.weekStart,
    rangeEnd: addDays(query.weekStart, 6),
  };
  const schedules = listRows(organization, 'associates')
    .filter(associate => matchesAssociate(associate, query))
    .map(associate => ({
      ...associate,
      shifts: listShifts(context, associate.id).filter(shift =>
        matchesRange(shift.date, week),
      ),
    }))
    .filter(({active, shifts}) => active || shifts.length > 0);
  return buildPage(
    sortRows(schedules, schedule => schedule.displayName),
    query,
  );
}

export const shiftHandlers = {
  ...buildCrudHandlers({
    tableName: 'shifts',
    getSortKey,
    matchesQuery: (shift, {query}) =>
      matchesFields(shift, query, ['associateId']) &&
      matchesRange(shift.date, query) &&
      matchesAssociate(shift.associate, query),
    expandRow: expandShift,
    prepareRow: validateShift,
  }),
  'POST /shifts/series': createSeries,
  'GET /shifts/week': getWeekSchedules,
};
