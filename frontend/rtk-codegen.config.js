module.exports = {
  schemaFile: '../backend/openapi.json',
  apiFile: './api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './api/generated/endpoints.ts',
  exportName: 'generatedApi',
  encodePathParams: true,
  filterEndpoints: (_operationId, { path }) => !path.startsWith('/website/'),
};
