import {getPastInstant} from '../createOrganization';

export function defineDashboardTests(org) {
  const getDashboard = () => org.admin.get('/dashboard');

  test('reports the setup progress', async () => {
    expect((await getDashboard()).setup).toEqual({
      hasAssociate: true,
      hasDevice: true,
      hasPunch: false,
    });
  });

  test('counts associates by status', async () => {
    await org.sendPunch('in');
    await org.sendPunch('breakStart');
    expect((await getDashboard()).counts).toEqual({
      workingCount: 0,
      breakCount: 1,
      lateCount: 0,
      needsReviewCount: 0,
      missingClockOutCount: 0,
      offlineDeviceCount: 0,
    });
  });

  test('lists the latest punch first', async () => {
    await org.sendPunch('in');
    await org.sendPunch('out');
    expect((await getDashboard()).latestPunches).toMatchObject([
      {type: 'out'},
      {type: 'in'},
    ]);
  });

  test('lists a started shift without a punch as late', async () => {
    const shift = await org.createCurrentShift();
    expect(await getDashboard()).toMatchObject({
      counts: {lateCount: 1},
      lateShifts: [shift],
    });
    expect(await org.listItems('/dashboard/late-shifts')).toEqual([shift]);
  });

  test('lists a shift that is open beyond maxShiftHours', async () => {
    await org.sendPunch('in', {deviceTime: getPastInstant(17 * 60)});
    expect((await getDashboard()).missingClockOuts).toMatchObject([
      {id: org.associate.id},
    ]);
  });

  test('lists a flagged punch for review', async () => {
    const {id} = await org.sendPunch('in', {photoMissing: true});
    expect((await getDashboard()).unreviewedPunches).toMatchObject([
      {punch: {id}, previousPunchTime: null},
    ]);
  });
}
