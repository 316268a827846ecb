import {expectError, expectFieldError} from '../createContractClient';

export function defineAssociateTests(org) {
  const createAssociate = fields =>
    org.admin.post('/associates', {
      displayName: 'Amal Haddad',
      badgeId: '2002',
      ...fields,
    });

  test('creates an active associate who is off', async () => {
    expect(await createAssociate()).toMatchObject({
      active: true,
      status: 'off',
      email: null,
      currentJob: null,
    });
  });

  test('refuses a badge ID that is in use, whatever its case', async () => {
    await expectError(createAssociate({badgeId: 'a1001'}), 409, 'badge_in_use');
  });

  test.each([
    ['badgeId', '10-01'],
    ['displayName', '  '],
    ['displayName', undefined],
    ['email', 'amal'],
  ])('refuses %s = %p', async (fieldName, value) => {
    await expectFieldError(createAssociate({[fieldName]: value}), fieldName);
  });

  test('keeps the fields that an update omits', async () => {
    const updated = await org.admin.patch(`/associates/${org.associate.id}`, {
      payrollId: 'E7',
    });
    expect(updated).toEqual({...org.associate, payrollId: 'E7'});
  });

  test.each(['munoz jose', 'a10'])(
    'finds an associate by "%s"',
    async search => {
      await createAssociate();
      expect(await org.listItems('/associates', {search})).toEqual([
        org.associate,
      ]);
    },
  );

  test('continues a list at its cursor', async () => {
    await createAssociate();
    const {nextCursor} = await org.admin.get('/associates', {limit: 1});
    expect(
      await org.admin.get('/associates', {limit: 1, cursor: nextCursor}),
    ).toEqual({items: [org.associate], nextCursor: null});
  });

  test('deletes an associate without punches', async () => {
    expect(await org.admin.delete(`/associates/${org.associate.id}`)).toEqual({
      deleted: true,
    });
    await expectError(org.getAssociate(), 404, 'not_found');
  });

  test('deactivates a deleted associate who has punches', async () => {
    await org.sendPunch('in');
    expect(await org.admin.delete(`/associates/${org.associate.id}`)).toEqual({
      deleted: false,
    });
    expect(await org.getAssociate()).toMatchObject({active: false});
  });
}
