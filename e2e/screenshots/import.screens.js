import {chooseFile, openImport} from '../support/importSteps';
import {stallRequests, test} from './fixtures';

const STAFF_LIST = `Name,Badge ID,Email,Active,Department
Maya Santos-Ruiz,1001,maya@example.com,no,Packing
Jon Weber,4217,,,Packing
Lena Okafor,1.23457E+11,,,Shipping
Tom Nguyen,1004,tom@,,Shipping
"Muñoz, José",1005,,,Receiving
Pia Conti,1006,,,Receiving
Dev Kapoor,1007,,,Receiving`;

test('preview and result', async ({app, t, organization, captureScreen}) => {
  await organization.createAssociate({badgeId: '1001'});
  await organization.createAssociate({displayName: 'Jon Weber'});
  await openImport(app, organization);
  await captureScreen('import');
  await chooseFile(app, STAFF_LIST);
  await app.getText('Lena Okafor').waitFor();
  await captureScreen('import-refused');
  await app.getByRole('tab', `${t('importing.outcomes.updated')}: 1`).click();
  await captureScreen('import-updated');
  await app.getByRole('tab', `${t('importing.outcomes.unchanged')}: 0`).click();
  await captureScreen('import-no-rows');
  await app.getButton(t('importing.preview.submit', {count: 4})).click();
  await app.getText(t('importing.result.title')).waitFor();
  await captureScreen('import-complete');
});

test('error', async ({app, t, organization, captureScreen}) => {
  await openImport(app, organization);
  await chooseFile(app, Buffer.from(STAFF_LIST, 'latin1'));
  await app.getText(t('errors.import_not_utf8')).waitFor();
  await captureScreen('import-error');
});

test('loading', async ({app, page, organization, captureScreen}) => {
  await stallRequests(page, '/associates/import');
  await openImport(app, organization);
  await chooseFile(app, STAFF_LIST);
  await captureScreen('import-loading');
});
