import FIELD_RULES from '@api/fieldRules.json';
import {createTranslator} from '@translations/createTranslator';
import {buildFieldSchema} from './fieldSchemas';

const {t} = createTranslator('en');
const RANGE_MESSAGE = 'Enter a whole number from 0 to 120';

function getValidationMessage(fieldPath, value, patternMessage) {
  return buildFieldSchema(t, fieldPath, patternMessage)
    .validate(value)
    .then(
      () => null,
      error => error.message,
    );
}

test.each([
  ['SettingsUpdate.minBreakMinutes', '0'],
  ['SettingsUpdate.minBreakMinutes', '120'],
  ['AssociateCreate.displayName', 'Muñoz, José'],
  ['AssociateCreate.displayName', 'x'.repeat(100)],
  ['AssociateCreate.email', undefined],
  ['LoginRequest.email', ' ana@example.com '],
])('%s accepts %j', async (fieldPath, value) => {
  expect(await getValidationMessage(fieldPath, value)).toBeNull();
});

test.each([
  ['SettingsUpdate.minBreakMinutes', '121', RANGE_MESSAGE],
  ['SettingsUpdate.minBreakMinutes', '-1', RANGE_MESSAGE],
  ['SettingsUpdate.minBreakMinutes', '1.5', RANGE_MESSAGE],
  ['SettingsUpdate.minBreakMinutes', 'ten', RANGE_MESSAGE],
  ['SettingsUpdate.minBreakMinutes', undefined, 'This is required'],
  ['SettingsUpdate.name', '   ', 'This is required'],
  ['SettingsUpdate.name', 'x'.repeat(101), 'Use at most 100 characters'],
  ['SettingsUpdate.name', 'a\u0000b', 'Check this value'],
  ['SignupRequest.password', 'seven77', 'Use at least 8 characters'],
])('%s refuses %j', async (fieldPath, value, expectedMessage) => {
  expect(await getValidationMessage(fieldPath, value)).toBe(expectedMessage);
});

test('shows patternMessage for a value that does not match', async () => {
  expect(
    await getValidationMessage('LoginRequest.email', 'ana@', 'Not an address'),
  ).toBe('Not an address');
});

test('keeps the spaces around a password', () => {
  const schema = buildFieldSchema(t, 'SignupRequest.password');

  expect(schema.cast(' padded password ')).toBe(' padded password ');
});

test('keeps the leading zeros of a badge ID', () => {
  const schema = buildFieldSchema(t, 'AssociateCreate.badgeId');

  expect(schema.cast('004217')).toBe('004217');
});

test("every one of the server's patterns compiles in JavaScript", () => {
  const buildAllSchemas = () =>
    Object.keys(FIELD_RULES).map(fieldPath => buildFieldSchema(t, fieldPath));

  expect(buildAllSchemas).not.toThrow();
});
