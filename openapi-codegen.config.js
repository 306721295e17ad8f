/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generatedApi.ts',
  exportName: 'api',
  hooks: true,
  tag: true,
  useUnknown: true,
  prettierConfigFile: './.prettierrc.js',
  // File transfers and the support desk's web pages are not JSON, so they get no endpoint here.
  // Reports are the exception: the app builds their download paths from the generated endpoints.
  filterEndpoints: (_name, { operation }) =>
    operation.tags.includes('Reports') ||
    Object.values(operation.responses).every(
      response => !response.content || 'application/json' in response.content,
    ),
};
