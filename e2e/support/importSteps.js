export async function openImport(app, organization) {
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getButton(app.t('associates.import')).click();
}

/** `content` is a string or a Buffer. */
export async function chooseFile(app, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton(app.t('importing.intro.choose')).click();
  await (
    await chooser
  ).setFiles({
    name: 'Staff list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
