import {randomUUID} from 'crypto';
import {PASSWORD} from './api';

/** Presses the row of the Settings tab that has the given title. */
export async function openSetting(app, title) {
  await app.openTab('Settings');
  await app.page
    .getByRole('button')
    .getByText(title, {exact: true})
    .last()
    .click();
}

/** Resolves to the login of a new administrator. */
export async function createAdmin(organization, role) {
  const email = `lena.${randomUUID().slice(0, 8)}@example.com`;
  const login = {email, password: PASSWORD};
  await organization.api.post('/admins', {...login, role});
  return login;
}
