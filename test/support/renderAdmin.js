import {createRequester} from '@api/createRequester';
import {createAdmin} from '../../dev/fakeBackend/routes/accounts';
import {API_URL} from './createWorkplace';
import {launchApp} from './renderKiosk';
import {PHONE_SIZE, setWindowSize} from './setWindowSize';

const LOGIN = {email: 'dana@example.com', password: 'correct horse battery'};

/** Renders the app on a phone that is signed in as the workplace's owner. */
export async function renderAdmin(workplace) {
  const {adapters} = workplace;
  createAdmin({...LOGIN, role: 'owner'}, workplace);
  const sendRequest = createRequester(API_URL, adapters.fetch);
  const session = await sendRequest('POST', '/auth/login', {body: LOGIN});
  await adapters.keychain.setSecret('session', JSON.stringify(session));
  setWindowSize(PHONE_SIZE);
  await launchApp(workplace);
}
