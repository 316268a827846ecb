import {setTimeout as delay} from 'timers/promises';
import {hashQrToken} from '@kiosk/createIdentifier';
import {expectError} from '../createContractClient';

const EMAIL_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

export function defineSelfServiceTests(org) {
  const getQrCode = () => org.device.get(`/qr/${org.associate.id}`);
  const identifyQrCode = ({qrToken}) =>
    org.device.post('/identifications', {qrTokenHash: hashQrToken(qrToken)});
  const requestEmail = () =>
    org.device.post('/email-requests', {associateId: org.associate.id});

  async function waitForFinalStatus({id}) {
    const deadline = Date.now() + EMAIL_TIMEOUT_MS;
    let status = 'queued';
    while (status === 'queued' && Date.now() < deadline) {
      await delay(POLL_INTERVAL_MS);
      ({status} = await org.device.get(`/email-requests/${id}`));
    }
    return status;
  }

  test('identifies a badge, whatever its case', async () => {
    expect(
      await org.device.post('/identifications', {badgeId: 'a1001'}),
    ).toMatchObject({id: org.associate.id});
  });

  test('refuses an unknown badge', async () => {
    await expectError(
      org.device.post('/identifications', {badgeId: '999'}),
      404,
      'not_found',
    );
  });

  test('identifies a regenerated QR token', async () => {
    const qrCode = await org.device.post('/qr/regenerate', {
      associateId: org.associate.id,
    });
    expect(await identifyQrCode(qrCode)).toMatchObject({id: org.associate.id});
  });

  test('refuses a revoked QR token', async () => {
    const qrCode = await getQrCode();
    await org.admin.post(`/associates/${org.associate.id}/qr/revoke`);
    await expectError(identifyQrCode(qrCode), 404, 'not_found');
  });

  test('withholds the QR token while allowQr is false', async () => {
    await org.admin.patch('/settings', {allowQr: false});
    await expectError(getQrCode(), 409, 'qr_disabled');
  });

  test('limits the schedule to the upcoming days', async () => {
    const {id} = await org.createCurrentShift();
    await org.createShift({date: '2020-01-06'});
    await org.createShift({date: '2099-01-05'});
    expect(
      await org.device.get(`/schedule/${org.associate.id}`, {days: 14}),
    ).toMatchObject({items: [{id}]});
  });

  test('moves an email request from queued to sent', async () => {
    const emailRequest = await requestEmail();
    expect(emailRequest.status).toBe('queued');
    expect(await waitForFinalStatus(emailRequest)).toBe('sent');
  });

  test('refuses an email request without an address', async () => {
    await org.admin.patch(`/associates/${org.associate.id}`, {email: null});
    await expectError(requestEmail(), 409, 'no_email');
  });

  test('refuses an email request while scheduleEmailEnabled is false', async () => {
    await org.admin.patch('/settings', {scheduleEmailEnabled: false});
    await expectError(requestEmail(), 409, 'email_disabled');
  });
}
