import {expectError} from '../createContractClient';

export function defineDeviceTests(org) {
  const getDevicePath = () => `/devices/${org.registration.deviceId}`;

  test('shows a registered device as active and online', async () => {
    expect(await org.admin.get(getDevicePath())).toMatchObject({
      status: 'active',
      isOnline: true,
      label: 'Lobby',
      appVersion: '1.0.0',
      site: org.site,
      unusedCode: null,
    });
  });

  test('lists an unused code as a pending device', async () => {
    const unusedCode = await org.createCode();
    expect(await org.listItems('/devices', {retired: false})).toMatchObject([
      {status: 'pending', unusedCode},
      {status: 'active'},
    ]);
  });

  test('accepts a code once', async () => {
    const code = await org.createCode();
    await org.registerCode(code);
    await expectError(org.registerCode(code), 400, 'code_invalid');
  });

  test('cancels the code of a retired pending device', async () => {
    const code = await org.createCode();
    await org.admin.post(`/devices/${code.deviceId}/retire`);
    await expectError(org.registerCode(code), 400, 'code_invalid');
  });

  test("refuses a retired device's token", async () => {
    await org.admin.post(`${getDevicePath()}/retire`);
    await expectError(org.device.get('/roster'), 401, 'device_retired');
  });

  test('records the unsent count that a device reports', async () => {
    await org.device.get('/roster', {}, {headers: {'X-Unsent-Count': '3'}});
    expect(await org.admin.get(getDevicePath())).toMatchObject({
      unsentCount: 3,
    });
  });

  test('gives a moved device the name of its new site', async () => {
    const site = await org.admin.post('/sites', {name: 'Northgate'});
    await org.admin.patch(getDevicePath(), {siteId: site.id});
    expect(await org.device.get('/roster')).toMatchObject({
      siteName: 'Northgate',
    });
  });

  test('omits inactive associates from a full roster', async () => {
    await org.admin.post('/associates', {
      displayName: 'Pia Conti',
      badgeId: '2002',
      active: false,
    });
    expect(await org.device.get('/roster')).toMatchObject({
      isFull: true,
      associates: [{id: org.associate.id, hasEmail: true}],
    });
  });

  test('reports a deactivation in a roster delta', async () => {
    const {serverTime} = await org.device.get('/roster');
    await org.admin.patch(`/associates/${org.associate.id}`, {active: false});
    expect(
      await org.device.get('/roster', {updatedSince: serverTime}),
    ).toMatchObject({isFull: false, associates: [{active: false}]});
  });

  test('sends a full roster after a deletion', async () => {
    const {serverTime} = await org.device.get('/roster');
    await org.admin.delete(`/associates/${org.associate.id}`);
    expect(
      await org.device.get('/roster', {updatedSince: serverTime}),
    ).toMatchObject({isFull: true, associates: []});
  });
}
