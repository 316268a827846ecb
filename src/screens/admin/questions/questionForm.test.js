import {buildInitialValues, buildQuestion} from './questionForm';

const CHOICE_QUESTION = {
  id: 'question-1',
  text: 'Did you get your meal break?',
  type: 'choice',
  options: ['Yes', 'No'],
  appliesTo: ['out'],
  required: true,
  flaggedAnswers: ['No'],
  order: 0,
  active: true,
};

test('an unedited form yields the same question', () => {
  const values = buildInitialValues(CHOICE_QUESTION);

  expect(buildQuestion(values)).toEqual(CHOICE_QUESTION);
});

test('a flag follows the edited text of its option', () => {
  const values = buildInitialValues(CHOICE_QUESTION);

  values.options[1].text = 'No, I worked ';

  expect(buildQuestion(values).flaggedAnswers).toEqual(['No, I worked']);
});

test('a blank option is left out with its flag', () => {
  const values = buildInitialValues(CHOICE_QUESTION);

  values.options[1].text = ' ';

  expect(buildQuestion(values)).toMatchObject({
    options: ['Yes'],
    flaggedAnswers: [],
  });
});

test.each(['yesno', 'text'])(
  'type %s drops the options and their flags',
  type => {
    const values = {...buildInitialValues(CHOICE_QUESTION), type};

    expect(buildQuestion(values)).toMatchObject({
      options: [],
      flaggedAnswers: [],
    });
  },
);
