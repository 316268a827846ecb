import {KIOSK_SCREENS} from '@constants/routes';
import {getRemainingBreakMs, listAllowedPunchTypes} from './transitions';

export function isPunchTypeOffered(type, settings) {
  return type !== 'transfer' || settings.transfersEnabled;
}

export function listEnabledPunchTypes(status, settings) {
  return listAllowedPunchTypes(status).filter(type =>
    isPunchTypeOffered(type, settings),
  );
}

/**
 * Starts the draft of a punch. `steps` are the screens that precede the write.
 * The questions are copied now, so that an edit cannot change them mid-answer.
 *
 * @returns {import('./buildPunches').PunchDraft & {steps: string[]}}
 */
export function createPunchDraft({associate, catalog, time, type, ...fields}) {
  const {settings} = catalog;
  const isLive = !fields.reportedTime;
  // A reported clock-out does not say when the break ended, so it gets no breakEnd.
  const isOutOnBreak = isLive && type === 'out' && associate.status === 'break';
  const types = isOutOnBreak ? ['breakEnd', 'out'] : [type];
  const questions = catalog.questions
    .filter(
      ({active, appliesTo}) =>
        active && types.some(candidate => appliesTo.includes(candidate)),
    )
    .sort((first, second) => first.order - second.order);
  const isEarlyBreakEnd =
    isLive &&
    types.includes('breakEnd') &&
    getRemainingBreakMs(associate, time, settings.minBreakMinutes) > 0;
  const steps = [
    isEarlyBreakEnd && KIOSK_SCREENS.earlyBreak,
    type === 'transfer' && KIOSK_SCREENS.transfer,
    questions.length > 0 && KIOSK_SCREENS.attestation,
    settings.punchPhoto && KIOSK_SCREENS.photo,
  ].filter(Boolean);
  return {...fields, types, questions, steps};
}
