// The form holds one {text, isFlagged} list for each type that has answers, so
// that a flag survives editing its answer's text and switching the type.
import * as yup from 'yup';
import FIELD_RULES from '@api/fieldRules.json';
import {buildFieldSchema} from '@utils/fieldSchemas';

export const MIN_OPTION_COUNT = 2;
export const OPTIONS_RULE = FIELD_RULES['QuestionCreate.options'];

/** The name of the form field that holds a type's answers. */
export const ANSWER_FIELDS = {yesno: 'yesNoAnswers', choice: 'options'};

const NEW_QUESTION = {
  text: '',
  type: 'yesno',
  options: [],
  appliesTo: ['out'],
  required: true,
  flaggedAnswers: [],
  active: true,
};

export function buildInitialValues(question = NEW_QUESTION) {
  const {options, flaggedAnswers, ...fields} = question;
  const buildAnswer = text => ({
    text,
    isFlagged: flaggedAnswers.includes(text),
  });
  return {
    ...fields,
    yesNoAnswers: ['yes', 'no'].map(buildAnswer),
    options: (options.length > 0 ? options : ['', '']).map(buildAnswer),
  };
}

function listTexts(answers) {
  // Formik replaces empty strings with undefined before validation.
  return answers.map(({text}) => text?.trim()).filter(Boolean);
}

/** Returns the request body. Blank options are left out. */
export function buildQuestion(values) {
  const {id, text, type, appliesTo, required, order, active} = values;
  const answers = values[ANSWER_FIELDS[type]] ?? [];
  return {
    id,
    text,
    type,
    options: type === 'choice' ? listTexts(answers) : [],
    appliesTo,
    required,
    flaggedAnswers: listTexts(answers.filter(answer => answer.isFlagged)),
    order,
    active,
  };
}

export function buildValidationSchema(t) {
  const hasEnoughOptions = options =>
    listTexts(options).length >= MIN_OPTION_COUNT;
  const hasUniqueOptions = options =>
    new Set(listTexts(options)).size === listTexts(options).length;
  return yup.object({
    text: buildFieldSchema(t, 'QuestionCreate.text'),
    appliesTo: yup.array().min(1, t('questions.editor.appliesToRequired')),
    options: yup.array().when('type', {
      is: 'choice',
      then: schema =>
        schema
          .test('count', t('questions.editor.tooFewOptions'), hasEnoughOptions)
          .test(
            'unique',
            t('questions.editor.duplicateOptions'),
            hasUniqueOptions,
          ),
    }),
  });
}
