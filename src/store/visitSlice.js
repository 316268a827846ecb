import {createSlice} from '@reduxjs/toolkit';
import {KIOSK_SCREENS} from '@constants/routes';

const INITIAL_VISIT = {
  screen: KIOSK_SCREENS.idle,
  /** A roster entry, with the tablet's own punches applied. */
  associate: null,
  /** @type {'badge' | 'qr' | 'hid' | null} */
  method: null,
  isIdentifying: false,
  /**
   * The associate's answer about a shift that is open past maxShiftHours.
   *
   * @type {'abandoned' | 'continued' | null}
   */
  expiredShiftChoice: null,
  draft: null,
  isSaving: false,
  /** {type, punchTime, jobId, shiftStartedAt} of the punch just recorded. */
  recordedPunch: null,
};

/** One associate's use of the kiosk, from identification until Idle returns. */
export const visitSlice = createSlice({
  name: 'visit',
  initialState: {
    ...INITIAL_VISIT,
    visitId: 0,
    /** Overrides the organization's default until Idle returns. */
    language: null,
    /** @type {{code: string, tone: string} | null} */
    notice: null,
  },
  reducers: {
    visitStarted: (state, {payload: {associate, method}}) => ({
      ...state,
      ...INITIAL_VISIT,
      screen: KIOSK_SCREENS.action,
      visitId: state.visitId + 1,
      associate,
      method,
      notice: null,
    }),
    visitEnded: state => ({
      ...state,
      ...INITIAL_VISIT,
      visitId: state.visitId + 1,
      language: null,
    }),
    visitChanged(state, {payload}) {
      Object.assign(state, payload);
    },
  },
  selectors: {selectVisit: state => state},
});

export const {visitStarted, visitEnded, visitChanged} = visitSlice.actions;
export const {selectVisit} = visitSlice.selectors;
