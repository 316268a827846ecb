import {screen} from '@testing-library/react-native';
import {createWorkplace} from '../support/createWorkplace';
import {renderAdmin} from '../support/renderAdmin';
import {pressControl, waitForTime} from '../support/renderKiosk';
import {stubRoutes} from '../support/stubRoutes';

const FILE = {name: 'Staff.csv', size: 20, formValue: 'Badge ID,Name\n1,Jon'};
const EMPTY_GROUP = {count: 0, rows: []};
const PREVIEW = {
  ignoredColumns: [],
  added: {count: 1, rows: [{rowNumber: 2, displayName: 'Jon', changes: []}]},
  updated: EMPTY_GROUP,
  unchanged: EMPTY_GROUP,
  refused: EMPTY_GROUP,
};

let rejectImport;

async function failImport() {
  rejectImport(new TypeError('Injected failure'));
  await waitForTime(1);
}

beforeEach(async () => {
  const workplace = createWorkplace();
  workplace.adapters.pickSpreadsheet = async () => FILE;
  stubRoutes(workplace, {
    '/associates/import': ({dryRun}) =>
      dryRun === 'true'
        ? PREVIEW
        : new Promise((_, reject) => (rejectImport = reject)),
  });
  await renderAdmin(workplace);
  await pressControl('Associates', 'tab');
  await pressControl('Import');
  await pressControl('Choose a file');
  await pressControl('Import 1 associate');
});

test('shows a failed import once on its screen', async () => {
  await failImport();

  expect(screen.getAllByText(/No connection/)).toHaveLength(1);
});

test('reports an import that fails after the user has left', async () => {
  await pressControl('Back');

  await failImport();

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});
