import {expectError} from '../createContractClient';
import {getPastInstant} from '../createOrganization';

export function defineCorrectionTests(org) {
  const correctPunch = ({id}, fields, queryString = '') =>
    org.admin.post(`/punches/${id}/corrections${queryString}`, {
      reason: 'Wrong time',
      ...fields,
    });
  const addManualPunch = (type, punchTime = getPastInstant(1)) =>
    org.admin.post('/punches/manual', {
      associateId: org.associate.id,
      type,
      punchTime,
      reason: 'Forgot badge',
    });

  test('keeps the original of a correction', async () => {
    const original = await org.sendPunch('in');
    const {id} = await correctPunch(original, {punchTime: getPastInstant(60)});
    expect((await org.admin.get(`/punches/${id}`)).versions).toMatchObject([
      {id: original.id, superseded: true, createdBy: null},
      {
        id,
        superseded: false,
        correctedFromId: original.id,
        reason: 'Wrong time',
        createdBy: {email: org.login.email},
      },
    ]);
  });

  test('corrects a punch once', async () => {
    const original = await org.sendPunch('in');
    await correctPunch(original, {voided: true});
    await expectError(
      correctPunch(original, {voided: true}),
      409,
      'already_corrected',
    );
  });

  test('refuses a correction that changes nothing', async () => {
    await expectError(
      correctPunch(await org.sendPunch('in'), {type: 'in'}),
      422,
      'correction_unchanged',
    );
  });

  test('restores the status when a punch is voided', async () => {
    await correctPunch(await org.sendPunch('in'), {voided: true});
    expect(await org.getAssociate()).toMatchObject({status: 'off'});
  });

  test('previews the rejections of a dry run without storing them', async () => {
    const clockIn = await org.sendPunch('in');
    const {id} = await org.sendPunch('out');
    const {newlyRejected} = await correctPunch(
      clockIn,
      {voided: true},
      '?dryRun=true',
    );
    expect(newlyRejected).toMatchObject([
      {id, rejectReason: 'invalid_transition'},
    ]);
    expect(
      await org.listItems('/punches', {rejected: false, superseded: false}),
    ).toHaveLength(2);
  });

  test('adds a manual punch', async () => {
    expect(await addManualPunch('in')).toMatchObject({
      method: 'admin',
      device: null,
      needsReview: false,
      newlyRejected: [],
    });
  });

  test('refuses a manual punch in the future', async () => {
    await expectError(
      addManualPunch('in', getPastInstant(-60)),
      422,
      'punch_in_future',
    );
  });

  test('names the punch that a manual punch conflicts with', async () => {
    const {id} = await addManualPunch('in', getPastInstant(60));
    await expect(addManualPunch('in')).rejects.toMatchObject({
      status: 409,
      code: 'duplicate_punch',
      details: {conflictingPunch: {id}},
    });
  });
}
