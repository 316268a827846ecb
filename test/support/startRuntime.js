import {createRequester} from '@api/createRequester';
import {createKioskRuntime} from '@kiosk/createKioskRuntime';
import {advanceTime, API_URL} from './createWorkplace';

export function registerTablet({adapters, createCode}, code = createCode()) {
  return createRequester(API_URL, adapters.fetch)('POST', '/devices/register', {
    body: {code, label: 'Test tablet', appVersion: '1.0.0'},
  });
}

/** Starts the kiosk's runtime without a screen. `status` holds what it has reported. */
export async function startRuntime(
  workplace,
  {registration, getDeviceTime} = {},
) {
  const {adapters} = workplace;
  const status = {};
  const options = {
    registration: registration ?? (await registerTablet(workplace)),
    getDeviceTime,
  };
  const runtime = await createKioskRuntime({
    ...options,
    adapters,
    apiUrl: API_URL,
    sendRequest: createRequester(API_URL, adapters.fetch),
    onStatusChange: changes => Object.assign(status, changes),
    onRetired: () => runtime.stopRuntime(),
  });
  runtime.startRuntime();
  await advanceTime();

  async function recordPunch({id}, type, fields) {
    const {punches} = await runtime.recordPunches({
      associate: runtime.identifier.getAssociate(id),
      method: 'hid',
      draft: {types: [type], questions: [], ...fields},
    });
    await advanceTime();
    return punches[0];
  }

  return {
    ...runtime,
    status,
    recordPunch,
    getWorkStatus: ({id}) => runtime.identifier.getAssociate(id).status,
    restartRuntime() {
      runtime.stopRuntime();
      return startRuntime(workplace, options);
    },
  };
}
