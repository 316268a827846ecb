import uuid from 'react-native-uuid';
import {INITIAL_WORK_STATE} from '@kiosk/transitions';
import {createNotFoundError} from './errors';

export const DEFAULT_SETTINGS = {
  name: 'Riverside Logistics',
  timeZone: 'America/New_York',
  allowBadge: true,
  allowQr: true,
  allowHid: true,
  transfersEnabled: true,
  scheduleEmailEnabled: true,
  minBreakMinutes: 0,
  punchPhoto: false,
  idleTimeoutSec: 30,
  maxShiftHours: 16,
  defaultLanguage: 'en',
  workweekStartDay: 0,
  payPeriod: 'weekly',
  payPeriodAnchorDate: null,
  paidBreakMaxMinutes: 20,
  overtimeRule: 'weekly',
};
const FIRST_SITE_NAMES = {en: 'Main site', es: 'Sitio principal'};
const TABLE_NAMES = [
  'admins',
  'sessions',
  'sites',
  'devices',
  'associates',
  'jobs',
  'questions',
  'shifts',
  'punches',
  'emailRequests',
];
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const CODE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const generateToken = () => uuid.v4().replaceAll('-', '');

function generateCode() {
  const pickCharacter = () =>
    CODE_ALPHABET[Math.floor(Math.random() * CODE_ALPHABET.length)];
  return Array.from({length: CODE_LENGTH}, pickCharacter).join('');
}

export function listRows(organization, tableName) {
  return [...organization[tableName].values()];
}

export function getRow(organization, tableName, id) {
  const row = organization[tableName].get(id);
  if (!row) {
    throw createNotFoundError(`${tableName} has no row ${id}`);
  }
  return row;
}

/** The fake backend's rows. Each organization has a Map by id for each table. */
export function createDatabase(getTime) {
  const organizations = new Map();
  const tokens = new Map();
  const getInstant = () => new Date(getTime()).toISOString();

  function insertRow(organization, tableName, fields) {
    const row = {
      id: uuid.v4(),
      organization,
      ...fields,
      updatedAt: getInstant(),
    };
    organization[tableName].set(row.id, row);
    return row;
  }

  function createToken(securityScheme, grant) {
    const token = generateToken();
    tokens.set(token, {...grant, securityScheme});
    return token;
  }

  function createOrganization(settings) {
    const organization = {
      id: uuid.v4(),
      settings: {...DEFAULT_SETTINGS, ...settings},
      ...Object.fromEntries(TABLE_NAMES.map(name => [name, new Map()])),
    };
    organizations.set(organization.id, organization);
    const name = FIRST_SITE_NAMES[organization.settings.defaultLanguage];
    insertRow(organization, 'sites', {name});
    return organization;
  }

  const createAssociate = (organization, fields) =>
    insertRow(organization, 'associates', {
      email: null,
      payrollId: null,
      active: true,
      deactivatedAt: null,
      qrToken: generateToken(),
      qrTokenIssuedAt: getInstant(),
      punches: [],
      ...INITIAL_WORK_STATE,
      ...fields,
    });

  const createPendingDevice = (organization, fields) =>
    insertRow(organization, 'devices', {
      siteId: [...organization.sites.keys()][0],
      status: 'pending',
      unsentCount: 0,
      code: generateCode(),
      codeExpiresAt: new Date(getTime() + CODE_LIFETIME_MS).toISOString(),
      ...fields,
    });

  return {
    tokens,
    createToken,
    /** Returns the rows of all organizations. */
    listAllRows: tableName =>
      [...organizations.values()].flatMap(organization =>
        listRows(organization, tableName),
      ),
    getTime,
    getInstant,
    insertRow,
    updateRow: (row, changes) =>
      Object.assign(row, changes, {updatedAt: getInstant()}),
    createOrganization,
    createAssociate,
    createPendingDevice,
  };
}
