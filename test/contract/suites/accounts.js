import {expectError} from '../createContractClient';
import {generateEmail, PASSWORD} from '../createOrganization';

export function defineAccountTests(org) {
  const addAdmin = (email = generateEmail()) =>
    org.admin.post('/admins', {email, password: PASSWORD});

  async function signIn({email}, password = PASSWORD) {
    const {accessToken} = await org.guest.post('/auth/login', {
      email,
      password,
    });
    return org.createClient(accessToken);
  }

  test('signs the owner in, whatever the case of the email', async () => {
    const client = await signIn({email: org.login.email.toUpperCase()});
    expect(await client.get('/account')).toMatchObject({
      email: org.login.email,
      role: 'owner',
    });
  });

  test('refuses a wrong password', async () => {
    await expectError(signIn(org.login, 'wrong'), 401, 'invalid_credentials');
  });

  test('refuses an email that is in use', async () => {
    await expectError(addAdmin(org.login.email), 409, 'email_in_use');
  });

  test('refuses a request without a token', async () => {
    await expectError(org.guest.get('/settings'), 401, 'token_missing');
  });

  test('refuses a device token on an admin route', async () => {
    await expectError(org.device.get('/settings'), 401, 'token_invalid');
  });

  test('exchanges a refresh token for an access token', async () => {
    const {accessToken} = await org
      .createClient(org.session.refreshToken)
      .post('/auth/refresh');
    expect(await org.createClient(accessToken).get('/account')).toEqual(
      org.session.admin,
    );
  });

  test('revokes the session on sign-out', async () => {
    await org.createClient(org.session.refreshToken).post('/auth/logout');
    await expectError(org.admin.get('/account'), 401, 'session_revoked');
  });

  test('revokes other sessions on a password change', async () => {
    const client = await signIn(org.login);
    await client.post('/account/password', {
      currentPassword: PASSWORD,
      newPassword: 'another password',
    });
    await expectError(org.admin.get('/account'), 401, 'session_revoked');
  });

  test('refuses a password change with a wrong current password', async () => {
    const body = {currentPassword: 'wrong', newPassword: 'another password'};
    await expectError(
      org.admin.post('/account/password', body),
      403,
      'wrong_password',
    );
  });

  test("changes an administrator's role", async () => {
    const other = await addAdmin();
    await org.admin.patch(`/admins/${other.id}`, {role: 'owner'});
    expect(await org.listItems('/admins')).toContainEqual({
      ...other,
      role: 'owner',
    });
  });

  test('removes an administrator', async () => {
    await org.admin.delete(`/admins/${(await addAdmin()).id}`);
    expect(await org.listItems('/admins')).toEqual([org.session.admin]);
  });

  test('keeps the last owner', async () => {
    await expectError(
      org.admin.delete(`/admins/${org.session.admin.id}`),
      409,
      'last_owner',
    );
  });

  test('lets only an owner manage administrators', async () => {
    const client = await signIn(await addAdmin());
    await expectError(
      client.delete(`/admins/${org.session.admin.id}`),
      403,
      'owner_required',
    );
  });

  test("hides another organization's rows", async () => {
    const body = {
      email: generateEmail(),
      password: PASSWORD,
      organizationName: 'Northgate',
      timeZone: 'UTC',
    };
    const {accessToken} = await org.guest.post('/auth/signup', body);
    await expectError(
      org.createClient(accessToken).get(`/associates/${org.associate.id}`),
      404,
      'not_found',
    );
  });
}
