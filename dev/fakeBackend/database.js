import uuid from 'react-native-uuid';
import {ApiError} from '@api/ApiError';
import {INITIAL_WORK_STATE} from '@kiosk/transitions';

const DEFAULT_SETTINGS = {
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
const TABLE_NAMES = [
  'sites',
  'devices',
  'associates',
  'jobs',
  'questions',
  'shifts',
  'punches',
];
const CODE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const generateToken = () => uuid.v4().replaceAll('-', '');

/** The fake backend's rows. Each organization has a Map by id for each table. */
export function createDatabase(getTime) {
  const organizations = new Map();
  const getInstant = () => new Date(getTime()).toISOString();

  function insertRow(organization, tableName, fields) {
    const row = {id: uuid.v4(), updatedAt: getInstant(), ...fields};
    organization[tableName].set(row.id, row);
    return row;
  }

  function getRow(organization, tableName, id) {
    const row = organization[tableName].get(id);
    if (!row) {
      const message = `${tableName} has no row ${id}`;
      throw new ApiError(404, {code: 'not_found', message});
    }
    return row;
  }

  function createOrganization(settings) {
    const organization = {
      id: uuid.v4(),
      settings: {...DEFAULT_SETTINGS, ...settings},
      ...Object.fromEntries(TABLE_NAMES.map(name => [name, new Map()])),
    };
    organizations.set(organization.id, organization);
    insertRow(organization, 'sites', {name: 'Main site'});
    return organization;
  }

  const createAssociate = (organization, fields) =>
    insertRow(organization, 'associates', {
      email: null,
      payrollId: null,
      active: true,
      deactivatedAt: null,
      qrToken: generateToken(),
      ...INITIAL_WORK_STATE,
      ...fields,
    });

  const createPendingDevice = (organization, fields) =>
    insertRow(organization, 'devices', {
      organization,
      siteId: [...organization.sites.keys()][0],
      status: 'pending',
      unsentCount: 0,
      code: generateToken().slice(0, 8).toUpperCase(),
      codeExpiresAt: new Date(getTime() + CODE_LIFETIME_MS).toISOString(),
      ...fields,
    });

  return {
    organizations,
    /** @type {Map<string, {kind: string, caller: object}>} */
    tokens: new Map(),
    getTime,
    getInstant,
    insertRow,
    getRow,
    updateRow: (row, changes) =>
      Object.assign(row, changes, {updatedAt: getInstant()}),
    createOrganization,
    createAssociate,
    createPendingDevice,
  };
}
