import fs from 'fs';
import path from 'path';
import {expectError} from '../createContractClient';
import {getPastInstant} from '../createOrganization';

const PHOTO = fs.readFileSync(path.join(__dirname, '../photo.jpg'));

export function defineReviewTests(org) {
  const sendFlaggedPunch = type => org.sendPunch(type, {photoMissing: true});

  test('filters punches by flag', async () => {
    const {id} = await sendFlaggedPunch('in');
    await org.sendPunch('out');
    expect(await org.listItems('/punches', {flagged: true})).toMatchObject([
      {id},
    ]);
  });

  test('filters punches by date', async () => {
    const deviceTime = getPastInstant(3 * 24 * 60);
    const {id} = await org.sendPunch('in', {deviceTime});
    await org.sendPunch('out');
    expect(
      await org.listItems('/punches', {rangeEnd: deviceTime.slice(0, 10)}),
    ).toMatchObject([{id}]);
  });

  test('details a punch with its device, site and previous punch', async () => {
    const clockIn = await org.sendPunch('in');
    const {id} = await org.sendPunch('out');
    expect(await org.admin.get(`/punches/${id}`)).toMatchObject({
      device: {label: 'Lobby'},
      site: org.site,
      previousPunch: {id: clockIn.id},
      versions: [{id}],
      hasPhoto: false,
    });
  });

  test('returns an uploaded photo as a JPEG', async () => {
    const photoPath = `/punches/${(await org.sendPunch('in')).id}/photo`;
    await org.device.put(photoPath, {
      headers: {'Content-Type': 'image/jpeg'},
      body: PHOTO,
      bodySerializer: bytes => bytes,
    });
    const blob = await org.admin.get(photoPath, {}, {parseAs: 'blob'});
    expect(blob.type).toBe('image/jpeg');
    expect([...new Uint8Array(await blob.arrayBuffer(), 0, 2)]).toEqual([
      0xff, 0xd8,
    ]);
  });

  test('answers 404 for a missing photo', async () => {
    const {id} = await org.sendPunch('in');
    await expectError(org.admin.get(`/punches/${id}/photo`), 404, 'not_found');
  });

  test('records who reviewed a punch', async () => {
    const {id} = await sendFlaggedPunch('in');
    await org.admin.post(`/punches/${id}/review`);
    expect(await org.admin.get(`/punches/${id}`)).toMatchObject({
      needsReview: false,
      reviewedBy: {email: org.login.email},
    });
  });

  test('reviews all listed punches', async () => {
    await sendFlaggedPunch('in');
    await sendFlaggedPunch('out');
    const {loadedAt} = await org.admin.get('/punches');
    expect(await org.admin.post('/punches/reviews', {loadedAt})).toEqual({
      count: 2,
      shiftExceptionCount: 0,
    });
    expect(await org.admin.get('/punches/review-count')).toEqual({count: 0});
  });

  test('leaves a punch that arrived after loadedAt unreviewed', async () => {
    await sendFlaggedPunch('in');
    await org.admin.post('/punches/reviews', {loadedAt: getPastInstant(1)});
    expect(await org.admin.get('/punches/review-count')).toEqual({count: 1});
  });
}
