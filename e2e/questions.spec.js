import {expect, test} from './support/fixtures';

const FIRST_TEXT = 'Were you injured?';
const SECOND_TEXT = 'Did you take your break?';

async function openQuestions(app, organization, texts = []) {
  for (const text of texts) {
    await organization.api.post('/questions', {
      text,
      type: 'yesno',
      appliesTo: ['out'],
    });
  }
  await app.signIn(organization);
  await app.openTab('Questions');
}

async function enterChoiceQuestion(app, options) {
  await app.getButton('Add question').click();
  await app.getInput('Question').fill('Which gate?');
  await app.getByRole('radio', 'Single choice').click();
  await app.getInput('Option 1').fill(options[0]);
  await app.getInput('Option 2').fill(options[1]);
}

const getListedTexts = app => app.getText(/^(Were you|Did you).*\?$/);

test('saves every field of a choice question', async ({app, organization}) => {
  await openQuestions(app, organization, [FIRST_TEXT]);
  await enterChoiceQuestion(app, ['North', 'South']);

  await app.getByRole('checkbox', 'South').click();
  await app.getByRole('checkbox', 'Clock in').click();
  await app.getByRole('switch', 'Required').click();
  await app.pickOption('Order', '1 of 2');
  await app.getButton('Save').click();

  const expected = {
    text: 'Which gate?',
    type: 'choice',
    options: ['North', 'South'],
    flaggedAnswers: ['South'],
    appliesTo: ['out', 'in'],
    required: false,
  };
  await expect
    .poll(() => organization.api.get('/questions'))
    .toMatchObject({items: [expected, {text: FIRST_TEXT}]});
});

test('refuses two equal options', async ({app, organization}) => {
  await openQuestions(app, organization);
  await enterChoiceQuestion(app, ['North', 'North ']);

  await app.getButton('Save').click();

  await expect(app.getText('Each option must be different')).toBeVisible();
});

test('previews a flagged answer', async ({app, organization}) => {
  await openQuestions(app, organization);
  await enterChoiceQuestion(app, ['North', 'South']);
  await app.getByRole('checkbox', 'South').click();

  await app.getByRole('radio', 'South').click();

  await expect(
    app.getText('This answer marks the punch for review.'),
  ).toBeVisible();
});

test('moves a question up', async ({app, organization}) => {
  await openQuestions(app, organization, [FIRST_TEXT, SECOND_TEXT]);

  await app.getButton(`Move up: ${SECOND_TEXT}`).click();

  await expect(getListedTexts(app)).toHaveText([SECOND_TEXT, FIRST_TEXT]);
});

test('deletes a question', async ({app, organization}) => {
  await openQuestions(app, organization, [FIRST_TEXT, SECOND_TEXT]);
  await app.getText(FIRST_TEXT).click();

  await app.getButton('Delete question').click();
  await app.getButton('Delete').click();

  await expect(getListedTexts(app)).toHaveText([SECOND_TEXT]);
});
