import {expectError, expectFieldError} from '../createContractClient';

export function defineShiftTests(org) {
  // 2030-01-07, the date of createShift, is a Monday.
  const createSeries = () =>
    org.admin.post('/shifts/series', {
      associateId: org.associate.id,
      date: '2030-01-06',
      untilDate: '2030-01-19',
      weekdays: [1, 3],
      start: '09:00',
      end: '17:00',
    });

  test('returns a shift with its associate and job', async () => {
    const job = await org.createJob();
    expect(await org.createShift({jobId: job.id})).toMatchObject({
      job,
      associate: {displayName: 'José Muñoz'},
    });
  });

  test('refuses a shift that overlaps an overnight shift, and names that shift', async () => {
    const conflictingShift = {date: '2030-01-06', start: '22:00', end: '09:00'};
    await org.createShift(conflictingShift);
    await expect(org.createShift()).rejects.toMatchObject({
      status: 409,
      code: 'shift_overlap',
      details: {conflictingShift},
    });
  });

  test('refuses a shift without duration', async () => {
    await expectFieldError(org.createShift({end: '08:00'}), 'end');
  });

  test('refuses a shift on an inactive job', async () => {
    const job = await org.createJob({active: false});
    await expectError(
      org.createShift({jobId: job.id}),
      409,
      'shift_job_inactive',
    );
  });

  test('extends a shift', async () => {
    const shift = await org.createShift();
    expect(
      await org.admin.patch(`/shifts/${shift.id}`, {end: '17:00'}),
    ).toEqual({...shift, end: '17:00'});
  });

  test('deletes a shift', async () => {
    await org.admin.delete(`/shifts/${(await org.createShift()).id}`);
    expect(await org.listItems('/shifts')).toEqual([]);
  });

  test('creates a series on the given weekdays', async () => {
    expect(await createSeries()).toEqual({createdCount: 4});
    expect(
      await org.listItems('/shifts', {rangeStart: '2030-01-10'}),
    ).toMatchObject([{date: '2030-01-14'}, {date: '2030-01-16'}]);
  });

  test('creates none of a series that has an overlap', async () => {
    const shift = await org.createShift({date: '2030-01-16'});
    await expectError(createSeries(), 409, 'shift_overlap');
    expect(await org.listItems('/shifts')).toEqual([shift]);
  });

  test("groups a week's shifts by associate", async () => {
    await createSeries();
    expect(
      await org.listItems('/shifts/week', {weekStart: '2030-01-06'}),
    ).toMatchObject([
      {
        id: org.associate.id,
        shifts: [{date: '2030-01-07'}, {date: '2030-01-09'}],
      },
    ]);
  });
}
