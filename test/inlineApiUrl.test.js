const {transformSync} = require('@babel/core');
const inlineApiUrl = require('../scripts/inlineApiUrl');

function compileApiUrl(apiUrl, envName) {
  jest.replaceProperty(process, 'env', {...process.env, API_URL: apiUrl});
  return transformSync('connect(process.env.API_URL);', {
    configFile: false,
    envName,
    filename: 'index.js',
    plugins: [inlineApiUrl],
  }).code;
}

afterEach(() => jest.restoreAllMocks());

test('inlines an HTTPS address without its trailing slash', () => {
  expect(compileApiUrl('https://time.example.com/', 'production')).toBe(
    'connect("https://time.example.com");',
  );
});

test('accepts an HTTP address in a debug build', () => {
  expect(compileApiUrl('http://127.0.0.1:8000', 'development')).toBe(
    'connect("http://127.0.0.1:8000");',
  );
});

test.each(['http://time.example.com', 'https://', undefined])(
  'fails a release build when API_URL is %s',
  apiUrl => {
    expect(() => compileApiUrl(apiUrl, 'production')).toThrow(
      'API_URL must be a URL that starts with https://,',
    );
  },
);
