import {
  useAdminList,
  useAdminMutation,
  useDeleteMutation,
  useSaveMutation,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['ScheduledShift']} Shift */
/** @typedef {import('./schema').components['schemas']['WeekSchedule']} WeekSchedule */
/** @typedef {import('./schema').components['schemas']['WeekCopyResponse']} WeekCopyReport */

// A large organization's week has tens of thousands of shifts.
const WEEK_COPY_TIMEOUT_MS = 60_000;

/** @param {import('./schema').operations['get_shifts']['parameters']['query']} query */
export function useShifts(query) {
  return useAdminList('/shifts', query);
}

/** @param {import('./schema').operations['get_week_schedules']['parameters']['query']} query */
export function useWeekSchedules(query) {
  return useAdminList('/shifts/week', query);
}

export function useSaveShift() {
  return useSaveMutation('/shifts', 'shift_id');
}

export function useDeleteShift() {
  return useDeleteMutation('/shifts', 'shift_id');
}

export function useCreateShiftSeries() {
  return useAdminMutation((sendAdminRequest, body) =>
    sendAdminRequest('POST', '/shifts/series', {body}),
  );
}

/** The mutation's variable is the first date of the week to copy into. */
export function useCopyPreviousWeek() {
  return useAdminMutation((sendAdminRequest, weekStart) =>
    sendAdminRequest('POST', '/shifts/week-copies', {
      body: {weekStart},
      timeoutMs: WEEK_COPY_TIMEOUT_MS,
    }),
  );
}
