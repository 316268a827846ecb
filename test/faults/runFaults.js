import {execFileSync} from 'child_process';
import {setTimeout as delay} from 'timers/promises';
import {createRequester} from '@api/createRequester';
import {startBackend} from '../../e2e/support/startBackend';
import {createRandom} from './createRandom';
import {createTablet} from './createTablet';

const TABLET_COUNT = 5;
const PUNCHES_PER_ASSOCIATE = 50;
const PUNCH_INTERVAL_MS = 10;

async function createOrganization(sendRequest, associateCount) {
  const {accessToken: token} = await sendRequest('POST', '/auth/signup', {
    body: {
      organizationName: 'Fault run',
      timeZone: 'America/New_York',
      email: 'owner@example.com',
      password: 'correct horse battery',
    },
  });
  const createRow = (path, body) => sendRequest('POST', path, {token, body});
  const createRows = (path, count, buildBody) =>
    Promise.all(
      Array.from({length: count}, (_, index) =>
        createRow(path, buildBody(index)),
      ),
    );

  async function listRows(path, cursor) {
    const params = {query: {limit: 500, cursor}};
    const {items, nextCursor} = await sendRequest('GET', path, {token, params});
    return nextCursor
      ? [...items, ...(await listRows(path, nextCursor))]
      : items;
  }

  const [site] = await listRows('/sites');
  const codes = await createRows('/registration-codes', TABLET_COUNT, () => ({
    siteId: site.id,
  }));
  return {
    listRows,
    jobs: await createRows('/jobs', 3, index => ({
      code: `J${index}`,
      name: `Job ${index}`,
    })),
    associates: await createRows('/associates', associateCount, index => ({
      displayName: `Associate ${index}`,
      badgeId: String(1000 + index),
    })),
    registrations: await createRows(
      '/devices/register',
      TABLET_COUNT,
      index => ({
        code: codes[index].code,
        label: `Tablet ${index}`,
        appVersion: '1.0.0',
      }),
    ),
  };
}

function killWorker(masterPid) {
  const [workerPid] = execFileSync('pgrep', ['-P', String(masterPid)], {
    encoding: 'utf8',
  }).split('\n');
  process.kill(Number(workerPid), 'SIGKILL');
}

async function drivePunches({
  backend,
  cluster,
  organization,
  tablets,
  punchCount,
  countFault,
}) {
  const jobIds = organization.jobs.map(job => job.id);
  const confirmedPunches = [];
  const serverFaults = [0.2, 0.4, 0.6, 0.8].map((fraction, index) => ({
    threshold: punchCount * fraction,
    isDatabaseFault: cluster && index % 2 === 1,
  }));
  const pendingRestarts = [];

  function injectServerFault() {
    if (confirmedPunches.length >= serverFaults[0]?.threshold) {
      const {isDatabaseFault} = serverFaults.shift();
      countFault(isDatabaseFault ? 'databaseCrash' : 'workerKill');
      pendingRestarts.push(
        isDatabaseFault ? cluster.crashCluster() : killWorker(backend.apiPid),
      );
    }
  }

  await Promise.all(
    tablets.map(async ({tablet, random}) => {
      while (confirmedPunches.length < punchCount) {
        await tablet.injectDeviceFaults();
        const {badgeId} = random.drawItem(organization.associates);
        confirmedPunches.push(...(await tablet.recordPunch(badgeId, jobIds)));
        injectServerFault();
        await delay(PUNCH_INTERVAL_MS);
      }
    }),
  );
  await Promise.all(pendingRestarts);
  return confirmedPunches;
}

/** Drives the tablets through faults against gunicorn, and returns what each side then holds. */
export async function runFaults({punchCount, seed, cluster}) {
  const backend = await startBackend({
    serverUrl: cluster?.serverUrl,
    selectProcesses: ({api}) => ({api: [...api, '--workers', '2']}),
  });
  const faultCounts = {};
  const countFault = name => (faultCounts[name] = (faultCounts[name] ?? 0) + 1);
  const tablets = [];
  try {
    const {apiUrl} = backend;
    const organization = await createOrganization(
      createRequester(apiUrl, fetch),
      punchCount / PUNCHES_PER_ASSOCIATE,
    );
    for (const [index, registration] of organization.registrations.entries()) {
      const tablet = await createTablet({
        apiUrl,
        registration,
        countFault,
        random: createRandom(`${seed} faults ${index}`),
      });
      tablets.push({
        tablet,
        random: createRandom(`${seed} associates ${index}`),
      });
    }
    const confirmedPunches = await drivePunches({
      backend,
      cluster,
      organization,
      tablets,
      punchCount,
      countFault,
    });
    // The second round gives each tablet the punches that the others delivered in the first.
    for (const {tablet} of [...tablets, ...tablets]) {
      await tablet.drainQueue();
    }
    const associates = await organization.listRows('/associates');
    return {
      faultCounts,
      confirmedPunches,
      associates,
      storedPunches: (await organization.listRows('/punches')).reverse(),
      statusesByTablet: tablets.map(({tablet}) =>
        associates.map(({id}) => tablet.getAssociate(id).status),
      ),
    };
  } finally {
    tablets.forEach(({tablet}) => tablet.killApp());
    await backend.stopBackend();
  }
}
