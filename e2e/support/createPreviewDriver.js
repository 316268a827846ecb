// An inactive tab stays laid out behind the active one, so Playwright calls it visible.
const OUTSIDE_INACTIVE_TABS = ':not([aria-hidden="true"] *)';

/** The steps that tests share. Locators match exact names on the visible screen. */
export function createPreviewDriver(page, t) {
  const getByRole = (role, name) => page.getByRole(role, {name, exact: true});
  const getButton = name => getByRole('button', name);
  const getText = text =>
    page
      .getByText(text, {exact: true})
      .and(page.locator(OUTSIDE_INACTIVE_TABS))
      .filter({visible: true});
  const getInput = label =>
    page
      .getByLabel(label, {exact: true})
      .and(page.locator('input, textarea'))
      .filter({visible: true});

  const openPreview = (query = '') =>
    page.goto(process.env.E2E_PREVIEW_URL + query);

  async function submitCredentials({email, password}) {
    await getInput(t('common.email')).fill(email);
    await getInput(t('common.password')).fill(password);
    await getButton(t('setup.signIn.submit')).click();
  }

  async function signIn(organization) {
    await openPreview();
    await getButton(t('setup.signIn.title')).click();
    await submitCredentials(organization);
    await page.getByRole('tablist').first().waitFor();
  }

  /** Sets a DateTimeField to YYYY-MM-DD or HH:mm. */
  async function pickDateTime(label, value) {
    await page.getByRole('button', {name: `${label}: `}).click();
    await getInput(label).fill(value);
    await page
      .getByRole('dialog')
      .getByRole('button', {name: t('common.done')})
      .click();
  }

  /** Sets a SelectField or an AssociateField. */
  async function pickOption(label, optionName) {
    await page.getByRole('button', {name: `${label}: `}).click();
    await page
      .getByRole('dialog')
      .getByRole('radio', {name: optionName})
      .click();
  }

  return {
    page,
    t,
    getByRole,
    getButton,
    getText,
    getInput,
    openPreview,
    submitCredentials,
    signIn,
    pickDateTime,
    pickOption,
    /** Opens a tab in the sidebar by its route name. */
    openTab: routeName =>
      getByRole('tab', t(`tabs.${routeName}`))
        .first()
        .click(),
    setOffline: isOffline => page.context().setOffline(isOffline),
  };
}
