const TAGS = ['ServerData'];

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'generatedApi',
  hooks: true,
  useUnknown: true,
  encodePathParams: true,
  // Sign-in and photos use the HTTP client directly, because their bodies are not JSON.
  filterEndpoints: (_name, {path}) => !/^\/(auth|media|health)/.test(path),
  // One write can change every figure of a vessel, so each write refreshes all mounted queries.
  endpointOverrides: [
    {pattern: (_name, {verb}) => verb === 'get', providesTags: TAGS},
    {pattern: (_name, {verb}) => verb !== 'get', invalidatesTags: TAGS},
  ],
};
