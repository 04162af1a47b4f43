/**
 * zod/v3 measures a string in UTF-16 units and the server in code points, so `maxLength` on free
 * text would reject a valid response that contains emoji.
 */
function omitFreeTextMaxLength({ schema, nodes }) {
  if (!schema.pattern) nodes.maxLength = () => undefined;
}

export default {
  input: '../backend/openapi.json',
  output: { path: 'api/generated/validators', entryFile: false },
  // The outer slashes delimit a regular expression, which is matched against "METHOD /path".
  parser: { filters: { operations: { exclude: ['/^[A-Z]+ /website//'] } } },
  plugins: [
    {
      name: 'zod',
      // Imports zod/v3; the zod 4 entry point bundles every locale.
      compatibilityVersion: 3,
      requests: false,
      '~resolvers': { string: omitFreeTextMaxLength },
    },
  ],
  logs: { file: false },
};
