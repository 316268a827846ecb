import {BADGE_ID, openActionScreen, suspendTimers, test} from './kioskFixtures';

test('off', async ({kiosk, workplace, page, t, captureScreen}) => {
  await openActionScreen({kiosk, workplace});
  await captureScreen('kiosk-action-off');
  await kiosk.getButton(t('kiosk.missed.title')).click();
  await kiosk.pressKeys(['8', '0', '5']);
  await captureScreen('kiosk-missed-punch');
  await page.clock.runFor(291_000);
  await captureScreen('kiosk-countdown');
});

test('reported punch', async ({kiosk, workplace, t, captureScreen}, {
  project,
}) => {
  await workplace.sendPunch('in', 48);
  await kiosk.registerTablet(workplace);
  await kiosk.swipeBadge(BADGE_ID);
  await kiosk.getButton(t('kiosk.missed.submit')).click();
  await captureScreen('kiosk-forgotten-clock-out');
  await kiosk.pressKeys(project.name === 'en' ? [...'1159', 'PM'] : '2359');
  await kiosk.getButton(t('kiosk.missed.submit')).click();
  await kiosk.getButton(t('punchTypes.in')).waitFor();
  await captureScreen('kiosk-action-recorded');
});

test('working', async ({kiosk, workplace, page, t, captureScreen}) => {
  await workplace.sendPunch('in', 8.1);
  await openActionScreen({kiosk, workplace});
  await captureScreen('kiosk-action-working');
  await kiosk.getButton(t('punchTypes.transfer')).click();
  await kiosk.getByRole('radio', 'Packing').click();
  await captureScreen('kiosk-transfer');
  await page.getByRole('searchbox').click();
  await kiosk.pressKeys('P');
  await captureScreen('kiosk-transfer-search');
  await kiosk.pressKeys('z');
  await captureScreen('kiosk-transfer-no-matches');
  await kiosk.getButton(t('common.cancel')).click();
  await kiosk.getButton(t('kiosk.missed.title')).click();
  await captureScreen('kiosk-missed-punch-working');
});

test('no jobs', async ({kiosk, organization, t, captureScreen}, {project}) => {
  await organization.api.patch('/settings', {defaultLanguage: project.name});
  const associate = await organization.createAssociate();
  await (await organization.registerDevice()).sendPunch(associate, 'in');
  await openActionScreen({kiosk, workplace: organization});
  await kiosk.getButton(t('punchTypes.transfer')).click();
  await captureScreen('kiosk-transfer-empty');
});

test('long names', async ({kiosk, workplace, page, t, captureScreen}) => {
  const {api, associate} = workplace;
  const name = 'Refrigerated outbound consolidation';
  await api.post('/jobs', {name, code: 'W300'});
  await api.patch(`/associates/${associate.id}`, {
    displayName: 'María Guadalupe Hernández-Villaseñor de la Cruz',
  });
  await workplace.sendPunch('in', 4);
  await openActionScreen({kiosk, workplace});
  await suspendTimers(page, 4000);
  await kiosk.getButton(t('punchTypes.transfer')).click();
  await kiosk.getByRole('radio', name).click();
  await captureScreen('kiosk-transfer-long-names');
  await kiosk.getButton(t('kiosk.transfer.confirm', {name})).click();
  const title = kiosk.getText(t('kiosk.confirmation.titles.transfer'));
  await title.waitFor();
  await captureScreen('kiosk-confirmation-long-names');
  await title.click();
  await kiosk.typeBadge(BADGE_ID);
  await kiosk.getButton(t('punchTypes.out')).waitFor();
  await captureScreen('kiosk-action-long-names');
});

test('on break', async ({kiosk, workplace, t, captureScreen}) => {
  await workplace.sendPunch('in', 4);
  await workplace.sendPunch('breakStart', 0.2);
  await openActionScreen({kiosk, workplace});
  await captureScreen('kiosk-action-break');
  await kiosk.getButton(t('punchTypes.breakEnd')).click();
  await captureScreen('kiosk-early-break');
});

test('attestation', async ({kiosk, workplace, t, captureScreen}) => {
  for (const question of [
    {text: 'Were you injured at work today?', type: 'yesno'},
    {
      text: 'Did you get your full meal break?',
      type: 'choice',
      options: ['Yes', 'No, by my own choice', 'No, I was asked to work'],
    },
    {
      text: 'Anything your supervisor should know?',
      type: 'text',
      required: false,
    },
    {text: 'Did you return your equipment?', type: 'yesno'},
  ]) {
    await workplace.api.post('/questions', {appliesTo: ['in'], ...question});
  }
  await openActionScreen({kiosk, workplace});
  await kiosk.getButton(t('punchTypes.in')).click();
  await kiosk.getButton(t('kiosk.attestation.next')).click();
  await captureScreen('kiosk-attestation-yes-no');
  await kiosk.getByRole('radio', t('answers.no')).click();
  await kiosk.getButton(t('kiosk.attestation.next')).click();
  await kiosk.getByRole('radio', 'Yes').click();
  await captureScreen('kiosk-attestation-choice');
  await kiosk.getButton(t('kiosk.attestation.next')).click();
  await kiosk.pressKeys('Dock');
  await captureScreen('kiosk-attestation-text');
});

test('confirmations', async ({kiosk, workplace, page, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await suspendTimers(page, 4000);
  const stepsByType = {
    in: [],
    breakStart: [],
    breakEnd: [kiosk.getButton(t('kiosk.earlyBreak.confirm.breakEnd'))],
    transfer: [
      kiosk.getByRole('radio', 'Packing'),
      kiosk.getButton(t('kiosk.transfer.confirm', {name: 'Packing'})),
    ],
    out: [],
  };
  for (const [type, steps] of Object.entries(stepsByType)) {
    await kiosk.setOffline(type === 'out');
    await kiosk.typeBadge(BADGE_ID);
    for (const control of [
      kiosk.getButton(t(`punchTypes.${type}`)),
      ...steps,
    ]) {
      await control.click();
    }
    const title = kiosk.getText(t(`kiosk.confirmation.titles.${type}`));
    await title.waitFor();
    await captureScreen(`kiosk-confirmation-${type}`);
    await title.click();
  }
});

test('photo', async ({kiosk, workplace, page, t, captureScreen}) => {
  await workplace.api.patch('/settings', {punchPhoto: true});
  await openActionScreen({kiosk, workplace});
  await suspendTimers(page, 1000);
  await suspendTimers(page, 8000);
  await kiosk.getButton(t('punchTypes.in')).click();
  await captureScreen('kiosk-photo');
});
