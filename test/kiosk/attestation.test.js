import {screen} from '@testing-library/react-native';
import {createWorkplace} from '../support/createWorkplace';
import {
  completePunch,
  pressControl,
  pressKeys,
  renderKiosk,
  swipeBadge,
  waitForTime,
} from '../support/renderKiosk';

const BADGE_ID = '004217';

let workplace;

beforeEach(() => {
  workplace = createWorkplace({minBreakMinutes: 0});
  workplace.addAssociate();
});

const getLastPunch = () => workplace.listPunches().at(-1);

function addQuestion(fields) {
  return workplace.addRow('questions', {
    text: 'Any injury?',
    type: 'yesno',
    options: [],
    appliesTo: ['in'],
    required: true,
    flaggedAnswers: [],
    order: workplace.organization.questions.size,
    ...fields,
  });
}

async function openQuestions(...questions) {
  questions.forEach(addQuestion);
  await renderKiosk(workplace);
  await swipeBadge(BADGE_ID);
  await pressControl('Clock in');
}

test('marks an answer that is configured as flagged', async () => {
  await openQuestions({
    type: 'choice',
    options: ['Fine', 'Hurt'],
    flaggedAnswers: ['Hurt'],
  });

  await pressControl('Hurt', 'radio');
  await pressControl('Submit');

  expect(getLastPunch().answers).toMatchObject([
    {answer: 'Hurt', flagged: true},
  ]);
});

test('takes text from the on-screen keyboard', async () => {
  await openQuestions({type: 'text'});

  await pressKeys(['B', 'a', 'y', 'Space', '123', '4']);
  await pressControl('Submit');

  expect(getLastPunch().answers).toMatchObject([{answer: 'Bay 4'}]);
});

test('stores no answer for a skipped optional question', async () => {
  await openQuestions({required: false});
  await pressControl('Yes', 'radio');

  await pressControl('Skip');

  expect(getLastPunch().answers).toEqual([]);
});

test('keeps the earlier answer after Back', async () => {
  await openQuestions({}, {text: 'Safe shoes?'});
  await pressControl('Yes', 'radio');
  await pressControl('Next');

  await pressControl('Back');

  expect(screen.getByRole('radio', {name: 'Yes'})).toBeChecked();
});

test('does not ask an inactive question', async () => {
  await openQuestions({active: false});

  expect(screen.getByText('Clocked in')).toBeOnTheScreen();
});

test('keeps reader input out of a text answer', async () => {
  await openQuestions({type: 'text'});
  await waitForTime(2000);

  await swipeBadge(BADGE_ID);

  expect(screen.getByText('Type your answer')).toBeOnTheScreen();
});

test('says that the next card discarded the punch', async () => {
  workplace.addAssociate({displayName: 'Jon Weber', badgeId: '1002'});
  await openQuestions({});

  await swipeBadge('1002');

  expect(screen.getByText(/previous person's punch/)).toBeOnTheScreen();
});

test('records nothing after a timeout, and says so', async () => {
  await openQuestions({});

  await waitForTime(30_000);

  expect(workplace.listPunches()).toEqual([]);
  expect(screen.getByText(/Your punch was not recorded/)).toBeOnTheScreen();
});

test('asks the questions of both types for a clock-out on break', async () => {
  addQuestion({text: 'Full break?', appliesTo: ['breakEnd']});
  addQuestion({text: 'Any injury?', appliesTo: ['out']});
  await renderKiosk(workplace);
  await completePunch(BADGE_ID, 'Clock in');
  await completePunch(BADGE_ID, 'Start break');
  await swipeBadge(BADGE_ID);
  await pressControl('Clock out');

  await pressControl('Yes', 'radio');
  await pressControl('Next');
  await pressControl('No', 'radio');
  await pressControl('Submit');

  expect(workplace.listPunches().slice(2)).toMatchObject([
    {answers: [{questionText: 'Full break?', answer: 'yes'}]},
    {answers: [{questionText: 'Any injury?', answer: 'no'}]},
  ]);
});
