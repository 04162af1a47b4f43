export default {
  input: '../backend/openapi.json',
  output: { path: 'api/generated/validators', entryFile: false },
  plugins: [{ name: 'zod', requests: false }],
  logs: { file: false },
};
