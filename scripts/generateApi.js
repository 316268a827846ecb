// Writes server/openapi.json from the route declarations, and from it the
// app's API types and the validation rules of its forms.
const {execFileSync} = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const RULE_KEYWORDS = [
  'type',
  'minLength',
  'maxLength',
  'pattern',
  'minimum',
  'maximum',
  'maxItems',
];

function generateOpenApiDocument() {
  return execFileSync(
    'poetry',
    ['run', 'python', '-m', 'flask', '--app', 'timecard.app', 'openapi'],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      encoding: 'utf8',
      maxBuffer: Infinity,
      // The application factory requires these; the command uses none of them.
      env: {
        ...process.env,
        DATABASE_URL: 'postgresql://',
        SECRET_KEY: '0'.repeat(32),
        PHOTO_DIRECTORY: os.tmpdir(),
      },
    },
  );
}

function extractFieldRule(property) {
  const variants = property.anyOf ?? [property];
  const schema = variants.find(variant => variant.type !== 'null');
  const keywords = RULE_KEYWORDS.filter(keyword => keyword in schema);
  return {
    ...Object.fromEntries(keywords.map(keyword => [keyword, schema[keyword]])),
    ...(schema.items?.type && {items: extractFieldRule(schema.items)}),
    nullable: variants.some(variant => variant.type === 'null'),
  };
}

function extractFieldRules({paths, components}) {
  const requestSchemaNames = Object.values(paths)
    .flatMap(Object.values)
    .map(operation => operation.requestBody?.content['application/json'])
    .filter(Boolean)
    .map(content => path.basename(content.schema.$ref))
    .sort();
  return Object.fromEntries(
    requestSchemaNames.flatMap(schemaName =>
      Object.entries(components.schemas[schemaName].properties).map(
        ([fieldName, property]) => [
          `${schemaName}.${fieldName}`,
          extractFieldRule(property),
        ],
      ),
    ),
  );
}

process.chdir(ROOT_DIRECTORY);
const documentText = generateOpenApiDocument();
fs.writeFileSync('server/openapi.json', documentText);
fs.writeFileSync(
  'src/api/fieldRules.json',
  `${JSON.stringify(extractFieldRules(JSON.parse(documentText)), null, 2)}\n`,
);
execFileSync('npx', [
  'openapi-typescript',
  'server/openapi.json',
  '--default-non-nullable=false',
  '--output=src/api/schema.d.ts',
]);
