const { createHttpError } = require('./httpError');

const ID = '[A-Za-z0-9_-]{1,128}';
const KEY_PATTERN = new RegExp(
  `^companies/(${ID})/(?:projects/(${ID})|company)/(${ID})/${ID}\\.[a-z0-9]{1,10}$`,
);
const PREFIX_PATTERN = new RegExp(`^companies/${ID}(/projects/${ID})?$`);

/** The pattern admits no dot segment, so a parsed key is safe to join to the media directory. */
function parseKey(key) {
  const match = KEY_PATTERN.exec(key);
  if (!match) throw createHttpError(400, 'key does not match the media key pattern');
  const [, companyId, projectId, uploaderId] = match;
  return { key, companyId, projectId, uploaderId };
}

/** Returns the directory of a company's or a project's key prefix. */
function parsePrefix(prefix) {
  const directory = prefix.replace(/\/$/, '');
  if (!PREFIX_PATTERN.test(directory))
    throw createHttpError(400, 'prefix must name one company or one project');
  return directory;
}

module.exports = { parseKey, parsePrefix };
