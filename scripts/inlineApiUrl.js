// A Babel plugin that replaces process.env.API_URL in index.js with its value
// at build time.
const ENTRY_PATH = require.resolve('../index.js');

function getApiUrl(isRelease) {
  const apiUrl = process.env.API_URL ?? '';
  const schemes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (
    !URL.canParse(apiUrl) ||
    !schemes.some(scheme => apiUrl.startsWith(scheme))
  ) {
    throw new Error(
      `API_URL must be a URL that starts with ${schemes.join(' or ')}, got "${apiUrl}"`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

module.exports = ({types}) => ({
  visitor: {
    MemberExpression(path, {file}) {
      if (
        file.opts.filename === ENTRY_PATH &&
        path.matchesPattern('process.env.API_URL')
      ) {
        const isRelease = file.opts.envName !== 'development';
        path.replaceWith(types.stringLiteral(getApiUrl(isRelease)));
      }
    },
  },
});
