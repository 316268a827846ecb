import {randomUUID} from 'crypto';
import {createContractClient} from './createContractClient';

export const PASSWORD = 'correct horse battery';

export const generateEmail = () => `${randomUUID()}@example.com`;

export const getPastInstant = minutes =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export function buildPunch(associate, type, fields) {
  return {
    id: randomUUID(),
    associateId: associate.id,
    type,
    method: 'badge',
    deviceTime: getPastInstant(0),
    ...fields,
  };
}

/** Signs up an organization in UTC with one associate and one tablet. */
export async function createOrganization(backend) {
  const createClient = token => createContractClient(backend, token);
  const guest = createClient();
  const login = {email: generateEmail(), password: PASSWORD};
  const session = await guest.post('/auth/signup', {
    ...login,
    organizationName: 'Riverside',
    timeZone: 'UTC',
  });
  const admin = createClient(session.accessToken);
  const [site] = (await admin.get('/sites')).items;
  const createCode = () => admin.post('/registration-codes', {siteId: site.id});
  const registerCode = ({code}) =>
    guest.post('/devices/register', {
      code,
      label: 'Lobby',
      appVersion: '1.0.0',
    });
  const registration = await registerCode(await createCode());
  const device = createClient(registration.deviceToken);
  const associate = await admin.post('/associates', {
    displayName: 'José Muñoz',
    badgeId: 'A1001',
    email: 'jose@example.com',
  });
  return {
    guest,
    admin,
    device,
    login,
    session,
    site,
    registration,
    associate,
    createClient,
    createCode,
    registerCode,
    listItems: async (path, query) => (await admin.get(path, query)).items,
    getAssociate: () => admin.get(`/associates/${associate.id}`),
    createJob: fields =>
      admin.post('/jobs', {code: 'PCK', name: 'Picking', ...fields}),
    createShift: fields =>
      admin.post('/shifts', {
        associateId: associate.id,
        date: '2030-01-07',
        start: '08:00',
        end: '16:00',
        ...fields,
      }),
    /** Creates a shift that began an hour ago. */
    createCurrentShift(fields) {
      const [start, end] = [getPastInstant(60), getPastInstant(-60)];
      return this.createShift({
        date: start.slice(0, 10),
        start: start.slice(11, 16),
        end: end.slice(11, 16),
        ...fields,
      });
    },
    createQuestion: fields =>
      admin.post('/questions', {
        text: 'Were you injured?',
        type: 'yesno',
        appliesTo: ['out'],
        ...fields,
      }),
    sendPunch: (type, fields) =>
      device.post('/punches', buildPunch(associate, type, fields)),
  };
}
