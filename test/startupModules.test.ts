import { listStartupModules } from './startupModules';

const { appModules, packages } = listStartupModules();

it('reaches Home at startup', () => {
  expect(appModules).toContain('src/screens/home/HomeScreen.tsx');
});

it('defers the camera, report and backup code and the translations', () => {
  const deferredPath =
    /^src\/(backup|reports|i18n\/locales|screens\/(annotator|backup|camera|preview|voice))\//;
  expect(
    appModules.filter(modulePath => deferredPath.test(modulePath)),
  ).toEqual([]);
});

it('defers the camera, PDF, audio, picker and share libraries', () => {
  const deferredPackage = /camera|pdf|sound|voice|picker|share|blob-util/;
  expect(packages.filter(name => deferredPackage.test(name))).toEqual([]);
});
