import * as yup from 'yup';
import FIELD_RULES from '@api/fieldRules.json';

function buildIntegerSchema(t, {minimum, maximum}) {
  const message = t('validation.range', {minimum, maximum});
  return yup
    .number()
    .typeError(message)
    .integer(message)
    .min(minimum, message)
    .max(maximum, message);
}

function buildStringSchema(t, {minLength, maxLength, pattern}, patternMessage) {
  let schema = yup.string();
  if (minLength > 1) {
    schema = schema.min(minLength, t('validation.minLength', {minLength}));
  }
  if (maxLength) {
    schema = schema.max(maxLength, t('validation.maxLength', {maxLength}));
  }
  if (pattern) {
    schema = schema.trim().matches(new RegExp(pattern), {
      message: patternMessage ?? t('validation.invalid'),
      excludeEmptyString: true,
    });
  }
  return schema;
}

/**
 * Builds a Yup schema from the rule that the server declares for a request
 * field, so that the form and the server cannot disagree.
 *
 * @param {keyof typeof FIELD_RULES} fieldPath For example 'AssociateCreate.badgeId'.
 * @param {string} [patternMessage] Shown when the value does not match the pattern.
 */
export function buildFieldSchema(t, fieldPath, patternMessage) {
  const rule = FIELD_RULES[fieldPath];
  const schema =
    rule.type === 'integer'
      ? buildIntegerSchema(t, rule)
      : buildStringSchema(t, rule, patternMessage);
  return rule.nullable
    ? schema.nullable()
    : schema.required(t('validation.required'));
}
