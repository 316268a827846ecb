import en from './en';
import es from './es';

/** Returns [key, text] pairs, with nested keys joined by periods. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(messages) {
  return flattenMessages(messages)
    .flatMap(([key, text]) =>
      [...new Set(text.match(/{{.*?}}/g))].map(name => `${key} ${name}`),
    )
    .sort();
}

test('English and Spanish have the same keys', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

test('English and Spanish have the same placeholders', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

test('no message is empty', () => {
  const messages = flattenMessages({en, es});

  expect(messages.filter(([, text]) => !text.trim())).toEqual([]);
});
