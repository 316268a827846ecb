import {buildPunches, getPunchTime} from './buildPunches';
import {applyPunch} from './transitions';

/** Returns a function that stores a draft's punches on the tablet, without using the network. */
export function createPunchRecorder({queue, roster, localStates, clock}) {
  async function storePunches({associate, method, draft}) {
    const punches = buildPunches({
      draft,
      associate,
      method,
      settings: roster.getCatalog().settings,
      clockReading: clock.getReading(),
    });
    const nextAssociate = punches.reduce(
      (state, punch) =>
        applyPunch(state, {
          type: punch.type,
          punchTime: getPunchTime(punch),
          jobId: draft.jobId ?? draft.scheduledJobId,
        }),
      associate,
    );
    await localStates.saveLocalState(
      roster.getEntry(associate.id) ?? associate,
      nextAssociate,
      otherEntries =>
        queue.enqueuePunches({
          punches,
          displayName: associate.displayName,
          photo: draft.photo,
          otherEntries,
        }),
    );
    return {punches, associate: nextAssociate};
  }

  /** Resolves to {punches, associate} once the write is complete, and rejects if it fails. */
  return async function recordPunches(request) {
    try {
      return await storePunches(request);
    } catch (error) {
      if (!request.draft.photo) {
        throw error;
      }
      // Nearly full storage can still have room for the punch alone.
      return storePunches({...request, draft: {...request.draft, photo: null}});
    }
  };
}
