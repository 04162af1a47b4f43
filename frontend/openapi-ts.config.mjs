export default {
  input: '../backend/openapi.json',
  output: { path: 'api/generated/validators', entryFile: false },
  // The outer slashes delimit a regular expression, which is matched against "METHOD /path".
  parser: { filters: { operations: { exclude: ['/^[A-Z]+ /website//'] } } },
  plugins: [{ name: 'zod', requests: false }],
  logs: { file: false },
};
