import {buildCrudHandlers} from '../buildCrudHandlers';
import {listRows} from '../database';
import {createValidationError} from '../errors';

function validateAnswers({type, options, flaggedAnswers}) {
  if (type === 'choice' ? options.length < 2 : options.length > 0) {
    throw createValidationError({
      options: `must have at least 2 values if type is choice and none otherwise, got ${options.length}`,
    });
  }
  const answers = type === 'yesno' ? ['yes', 'no'] : options;
  if (!flaggedAnswers.every(answer => answers.includes(answer))) {
    throw createValidationError({
      flaggedAnswers: `must be a subset of [${answers}], got [${flaggedAnswers}]`,
    });
  }
}

/** Validates the question, and moves the questions between its old and new order by one. */
function prepareQuestion(values, {database, organization}, storedQuestion) {
  const questions = listRows(organization, 'questions');
  const oldOrder =
    storedQuestion?.order ??
    Math.max(-1, ...questions.map(({order}) => order)) + 1;
  const question = {
    options: [],
    flaggedAnswers: [],
    order: oldOrder,
    ...values,
  };
  validateAnswers(question);
  const step = Math.sign(oldOrder - question.order);
  questions
    .filter(
      ({order}) =>
        order >= Math.min(oldOrder, question.order) &&
        order <= Math.max(oldOrder, question.order),
    )
    .forEach(other => database.updateRow(other, {order: other.order + step}));
  return question;
}

export const questionHandlers = buildCrudHandlers({
  tableName: 'questions',
  getSortKey: question => String(question.order).padStart(7, '0'),
  prepareRow: prepareQuestion,
  deleteRow({id}, {database, organization}) {
    organization.questions.delete(id);
    organization.rosterResetTime = database.getTime();
  },
});
