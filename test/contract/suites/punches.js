import {randomUUID} from 'crypto';
import {expectError} from '../createContractClient';
import {buildPunch, getPastInstant} from '../createOrganization';

export function definePunchTests(org) {
  test('sets the status to working on a clock-in', async () => {
    expect(await org.sendPunch('in')).toMatchObject({
      status: 201,
      syncState: 'sent',
      flagged: false,
    });
    expect(await org.getAssociate()).toMatchObject({status: 'working'});
  });

  test('stores a resent punch once', async () => {
    const {id} = await org.sendPunch('in');
    await org.sendPunch('in', {id});
    expect(org.device.lastStatus).toBe(200);
    expect(await org.listItems('/punches')).toHaveLength(1);
  });

  test('stores a duplicate punch as rejected', async () => {
    await org.sendPunch('in');
    await expectError(org.sendPunch('in'), 409, 'duplicate_punch');
    expect(await org.listItems('/punches', {rejected: true})).toMatchObject([
      {syncState: 'rejected', needsReview: true},
    ]);
  });

  test('rejects a punch of a deactivated associate', async () => {
    await org.admin.patch(`/associates/${org.associate.id}`, {active: false});
    await expectError(
      org.sendPunch('in', {deviceTime: getPastInstant(-1)}),
      409,
      'associate_inactive',
    );
  });

  test('accepts a rejected clock-out once its clock-in arrives', async () => {
    await expectError(org.sendPunch('out'), 409, 'invalid_transition');
    await org.sendPunch('in', {deviceTime: getPastInstant(1)});
    expect(await org.listItems('/punches', {rejected: false})).toMatchObject([
      {type: 'out'},
      {type: 'in'},
    ]);
  });

  test('answers each punch of a batch', async () => {
    const punches = [
      buildPunch(org.associate, 'in'),
      buildPunch(org.associate, 'breakEnd'),
      buildPunch({id: randomUUID()}, 'in'),
    ];
    expect(
      (await org.device.post('/punches/batch', {punches})).results,
    ).toMatchObject([
      {status: 201, stored: true, rejectReason: null},
      {status: 409, stored: true, rejectReason: 'invalid_transition'},
      {status: 404, stored: false, rejectReason: 'not_found'},
    ]);
  });

  test('gives a clock-in the job of the shift in progress', async () => {
    const job = await org.createJob();
    await org.createCurrentShift({jobId: job.id});
    await org.sendPunch('in');
    expect(await org.getAssociate()).toMatchObject({currentJob: job});
  });

  test('changes the current job on a transfer', async () => {
    const job = await org.createJob();
    await org.sendPunch('in');
    await org.sendPunch('transfer', {jobId: job.id});
    expect(await org.getAssociate()).toMatchObject({currentJob: job});
  });

  test.each([
    ['photo_missing', () => ({photoMissing: true})],
    ['self_reported', () => ({reportedTime: getPastInstant(60)})],
    [
      'clock_skew',
      () => ({deviceTime: getPastInstant(10), clockOffsetMs: 600_000}),
    ],
    ['delayed_sync', () => ({deviceTime: getPastInstant(10)})],
  ])('flags %s', async (flagReason, buildFields) => {
    expect(await org.sendPunch('in', buildFields())).toMatchObject({
      flagged: true,
      flagReasons: [flagReason],
    });
  });

  test('flags early_break_end', async () => {
    await org.admin.patch('/settings', {minBreakMinutes: 30});
    await org.sendPunch('in');
    await org.sendPunch('breakStart');
    expect(await org.sendPunch('breakEnd')).toMatchObject({
      flagReasons: ['early_break_end'],
    });
  });

  test('flags flagged_answer', async () => {
    const {id, text} = await org.createQuestion({
      appliesTo: ['in'],
      flaggedAnswers: ['yes'],
    });
    const answers = [{questionId: id, questionText: text, answer: 'yes'}];
    expect(await org.sendPunch('in', {answers})).toMatchObject({
      flagReasons: ['flagged_answer'],
    });
  });
}
