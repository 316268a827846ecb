import {Buffer} from 'buffer';
import {randomUUID} from 'crypto';

export const PASSWORD = 'correct horse battery';
export const TIME_ZONE = 'America/New_York';

/** Returns {get, post, put, patch, delete}, which resolve to the body or throw on an error status. */
export function createApiClient(token, headers = {}) {
  async function sendRequest(method, path, body) {
    const isForm = body instanceof FormData;
    const response = await fetch(process.env.E2E_API_URL + path, {
      method,
      headers: {
        ...(!isForm && {'Content-Type': 'application/json'}),
        ...headers,
        Authorization: `Bearer ${token}`,
      },
      body: isForm || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  }

  return {
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

function buildOrganization({email, password}, {accessToken}) {
  const api = createApiClient(accessToken);

  async function createRegistrationCode() {
    const {items} = await api.get('/sites');
    return api.post('/registration-codes', {siteId: items[0].id});
  }

  /** Registers a tablet that exists only as an API client. */
  async function registerDevice(label = 'Front entrance') {
    const {code} = await createRegistrationCode();
    const {deviceToken, deviceId} = await createApiClient().post(
      '/devices/register',
      {code, label, appVersion: '0.1.0'},
    );
    const deviceApi = createApiClient(deviceToken);

    async function sendPunch(associate, type, time = Date.now(), fields = {}) {
      const punch = {
        id: randomUUID(),
        associateId: associate.id,
        type,
        method: 'hid',
        deviceTime: new Date(time).toISOString(),
        ...fields,
      };
      const body = {punches: [punch]};
      return (await deviceApi.post('/punches/batch', body)).results[0];
    }

    const reportUnsentCount = count =>
      createApiClient(deviceToken, {'X-Unsent-Count': count}).get('/roster');

    const sendPhoto = (punch, jpeg) =>
      createApiClient(deviceToken, {'Content-Type': 'image/jpeg'}).put(
        `/punches/${punch.id}/photo`,
        jpeg,
      );

    return {deviceId, api: deviceApi, sendPunch, sendPhoto, reportUnsentCount};
  }

  return {
    email,
    password,
    api,
    createRegistrationCode,
    registerDevice,
    createAssociate: fields =>
      api.post('/associates', {
        displayName: 'Maya Santos',
        badgeId: '004217',
        ...fields,
      }),
    /** Resolves to the organization's punches, earliest first. */
    listPunches: async () =>
      (await api.get('/punches?limit=500')).items.reverse(),
  };
}

export async function createOrganization() {
  const email = `dana.${randomUUID().slice(0, 8)}@example.com`;
  const login = {email, password: PASSWORD};
  const session = await createApiClient().post('/auth/signup', {
    ...login,
    organizationName: 'Riverside Logistics',
    timeZone: TIME_ZONE,
  });
  return buildOrganization(login, session);
}

export async function openOrganization(login) {
  const session = await createApiClient().post('/auth/login', login);
  return buildOrganization(login, session);
}
