import {accountHandlers} from './accounts';
import {associateHandlers} from './associates';
import {correctionHandlers} from './corrections';
import {dashboardHandlers} from './dashboard';
import {deviceHandlers} from './devices';
import {jobHandlers} from './jobs';
import {organizationHandlers} from './organizations';
import {punchHandlers} from './punches';
import {questionHandlers} from './questions';
import {reviewHandlers} from './reviews';
import {rosterHandlers} from './roster';
import {selfServiceHandlers} from './selfService';
import {shiftHandlers} from './shifts';

/** @type {Record<string, import('../createFakeBackend').Handler>} */
export const HANDLERS = {
  'GET /health': () => ({status: 'ok'}),
  ...accountHandlers,
  ...associateHandlers,
  ...correctionHandlers,
  ...dashboardHandlers,
  ...deviceHandlers,
  ...jobHandlers,
  ...organizationHandlers,
  ...punchHandlers,
  ...questionHandlers,
  ...reviewHandlers,
  ...rosterHandlers,
  ...selfServiceHandlers,
  ...shiftHandlers,
};

/** The routes that have no handler, and answer 501 real_server_required. */
export const REAL_SERVER_ROUTES = [
  'GET /hours/{associate_id}',
  'GET /pay-period',
  'GET /timecard-summary',
  'GET /timecards',
  'GET /timecards/{associate_id}',
  'POST /timecards/approve',
  'POST /timecards/{associate_id}/approve',
  'POST /timecards/{associate_id}/reopen',
  'POST /exports',
  'GET /exports/{export_id}',
  'GET /exports/{export_id}/file',
  'POST /associates/import',
  'GET /associates/import-template',
  'POST /auth/reset-codes',
  'POST /auth/password-resets',
  'POST /shifts/week-copies',
];
