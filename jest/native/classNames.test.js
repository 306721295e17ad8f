const findUnsupportedClasses = require('./findUnsupportedClasses');
const { listProjectFiles, readProjectFile } = require('./projectFiles');

it('uses only classes that NativeWind supports natively in src/', () => {
  const sourcePaths = listProjectFiles('src', /(?<!\.test)\.tsx?$/).map(file => `src/${file}`);

  const unsupportedClasses = sourcePaths.flatMap(sourcePath =>
    findUnsupportedClasses(sourcePath, readProjectFile(sourcePath)).map(
      className => `${sourcePath}: ${className}`,
    ),
  );

  expect(unsupportedClasses).toEqual([]);
});

it.each([
  ['<View className="flex-1 grid" />', ['grid']],
  ['<View className="space-y-2" />', ['space-y-2']],
  ['<Text className="text-primray" />', ['text-primray']],
  ["clsx(tone === 'danger' && 'bg-danger/50')", ['bg-danger/50']],
  ["const styles = { row: 'flex-1 sticky', icon: 'alert-outline' }", ['sticky']],
])('finds the unsupported classes in %s', (sourceText, expectedClasses) => {
  expect(findUnsupportedClasses('Example.tsx', sourceText)).toEqual(expectedClasses);
});
