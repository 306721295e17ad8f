/** Returns `value` with no trailing slash, or null if a debug build leaves it unset. */
function parseApiUrl(value, isRelease) {
  if (!value && !isRelease) {
    return null;
  }
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(value) ? new URL(value) : null;
  if (!url || !protocols.includes(url.protocol)) {
    throw new Error(
      `PITCHWARDEN_API_URL must be an ${protocols.join(' or ')} URL; received "${value ?? ''}".`,
    );
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}

/** Babel plugin that replaces `__API_URL__` with PITCHWARDEN_API_URL, or fails the build. */
module.exports = function inlineApiUrl({ env, types }) {
  const isRelease = env('production');
  return {
    name: 'inline-api-url',
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name === '__API_URL__') {
          const apiUrl = parseApiUrl(process.env.PITCHWARDEN_API_URL, isRelease);
          path.replaceWith(types.valueToNode(apiUrl));
        }
      },
    },
  };
};
