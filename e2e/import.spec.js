import fs from 'fs';
import {expect, test} from './support/fixtures';
import {chooseFile, openImport} from './support/importSteps';

test.beforeEach(({app, organization}) => openImport(app, organization));

test('lists the imported associates', async ({app}) => {
  await chooseFile(app, 'Name,Badge ID\n"Muñoz, José",004217\nAnn Lee,4217');

  await app.getButton('Import 2 associates').click();
  await app.getButton('Done').click();

  await expect(app.getText('Import complete')).toBeHidden();
  await expect(app.getText('Muñoz, José')).toBeVisible();
  await expect(app.getText('Badge 004217')).toBeVisible();
});

test('previews a change without saving it', async ({app, organization}) => {
  const associate = await organization.createAssociate();

  await chooseFile(app, 'Name,Badge ID\nMaya Ruiz,004217');

  await expect(app.getText('Name: Maya Ruiz (was Maya Santos)')).toBeVisible();
  expect(await organization.api.get(`/associates/${associate.id}`)).toEqual(
    associate,
  );
});

test('names the row and the cause of a refusal', async ({app}) => {
  await chooseFile(app, 'Name,Badge ID\nAnn Lee,1.23457E+11');

  await expect(app.getText('Row 2 · Badge 1.23457E+11')).toBeVisible();
  await expect(app.getText(/number format shortened Badge ID/)).toBeVisible();
  await expect(app.getButton('Nothing to import')).toBeDisabled();
});

const UNUSABLE_FILES = [
  [
    'another encoding',
    Buffer.from('Name,Badge\nJosé,1', 'latin1'),
    /CSV UTF-8/,
  ],
  ['two badge columns', 'Name,Badge,Card\nAnn,1,2', /“Badge” and “Card”/],
  ['more than 10 MB', Buffer.alloc(11 * 2 ** 20), /over 10 MB/],
];

for (const [name, content, expectedMessage] of UNUSABLE_FILES) {
  test(`explains a file with ${name}`, async ({app}) => {
    await chooseFile(app, content);

    await expect(app.getText(expectedMessage)).toBeVisible();
  });
}

test('keeps the preview when saving fails', async ({app}) => {
  await chooseFile(app, 'Name,Badge ID\nAnn Lee,1001');
  await app.getText('Ann Lee').waitFor();
  await app.setOffline(true);

  await app.getButton('Import 1 associate').click();

  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getButton('Import 1 associate')).toBeEnabled();
});

test('shares a template that the import reads', async ({app, page}) => {
  const download = page.waitForEvent('download');
  await app.getButton('Get the template').click();

  await chooseFile(app, fs.readFileSync(await (await download).path()));

  await expect(app.getText(app.t('errors.import_empty'))).toBeVisible();
});
