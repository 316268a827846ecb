import {addDays, createFormatters} from '../../src/utils/formatters';
import {TIME_ZONE} from '../support/api';
import {expect} from '../support/fixtures';
import {readMessages} from '../support/mailbox';
import {test} from './fixtures';

async function createShifts({api}, associateId) {
  const today = createFormatters('en', TIME_ZONE).getLocalDate(Date.now());
  const {id: jobId} = await api.post('/jobs', {code: 'PK', name: 'Packing'});
  const shifts = [
    {date: today, start: '08:00', end: '16:30', jobId},
    {date: addDays(today, 1), start: '08:00', end: '12:00'},
    {date: addDays(today, 3), start: '22:00', end: '06:00', jobId},
    {date: addDays(today, 8), start: '14:00', end: '22:00', jobId},
  ];
  for (const shift of shifts) {
    await api.post('/shifts', {associateId, ...shift});
  }
}

for (const {name, kind, hasShifts} of [
  {name: 'email-schedule', kind: 'schedule', hasShifts: true},
  {name: 'email-schedule-empty', kind: 'schedule'},
  {name: 'email-qr-code', kind: 'qrCode'},
]) {
  test(name, async ({page, organization, captureScreen}, {project}) => {
    const email = `associate.${organization.email}`;
    const {id: associateId} = await organization.createAssociate({email});
    if (hasShifts) {
      await createShifts(organization, associateId);
    }
    const {api} = await organization.registerDevice();
    const language = project.name;
    await api.post('/email-requests', {associateId, kind, language});
    await expect.poll(() => readMessages(email)).toHaveLength(1);

    const [{html, attachments}] = await readMessages(email);
    const base64 = attachments[0]?.content.toString('base64');
    await page.setContent(
      html.replace(/cid:[^"]+/, `data:image/png;base64,${base64}`),
    );
    await captureScreen(name);
  });
}
