import { version } from '../../package.json';
import { LANGUAGES } from '../../src/i18n';
import { findMatches, hasProjectFile } from './projectFiles';

const PROJECT = 'ios/Kotsulog.xcodeproj/project.pbxproj';
const SCHEME = 'ios/Kotsulog.xcodeproj/xcshareddata/xcschemes/Kotsulog.xcscheme';
const INFO_PLIST = 'ios/Kotsulog/Info.plist';

const resourceNames = findMatches(PROJECT, /\/\* (\S+) in Resources \*\/,/g);

it('defines every object id that the Xcode project references', () => {
  const definedIds = findMatches(PROJECT, /^\t\t([0-9A-F]{24}) /gm);

  expect(new Set(findMatches(PROJECT, /\b([0-9A-F]{24})\b/g))).toEqual(new Set(definedIds));
});

it('references only files that exist', () => {
  const filePaths = findMatches(PROJECT, /path = "?((?:Kotsulog|\.\.)\/[^";]+)/g);

  expect(filePaths.filter(filePath => !hasProjectFile(`ios/${filePath}`))).toEqual([]);
});

it("resolves the scheme's StoreKit configuration from the workspace", () => {
  const [filePath] = findMatches(SCHEME, /identifier = "(.+\.storekit)"/g);

  expect(hasProjectFile(`ios/Kotsulog.xcworkspace/${filePath}`)).toBe(true);
});

it.each(findMatches(INFO_PLIST, />(.+\.ttf)</g))('bundles the font %s', fileName => {
  expect(resourceNames).toContain(fileName);
});

it.each(LANGUAGES)('has every usage description in %s', language => {
  const keyPattern = /(NS\w+UsageDescription)/g;

  expect(findMatches(`ios/Kotsulog/${language}.lproj/InfoPlist.strings`, keyPattern)).toEqual(
    findMatches(INFO_PLIST, keyPattern),
  );
});

it('has the version of package.json in both build configurations', () => {
  expect(findMatches(PROJECT, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

it("bundles the notifier's silent sound", () => {
  const [fileName] = findMatches(
    'src/services/device/notifeePayloads.ts',
    /SILENT_SOUND = '(.+)'/g,
  );

  expect(resourceNames).toContain(fileName);
});

it("has Android's build number in both build configurations", () => {
  const [versionCode] = findMatches('android/app/build.gradle', /versionCode (\d+)/g);

  expect(findMatches(PROJECT, /CURRENT_PROJECT_VERSION = (.+);/g)).toEqual([
    versionCode,
    versionCode,
  ]);
});

it("has the bundle id that the database's path uses", () => {
  const [bundleId] = findMatches('src/services/device/deviceStorage.ts', /BUNDLE_ID = '(.+)'/g);

  expect(findMatches(PROJECT, /BUNDLE_IDENTIFIER = "(.+)";/g)).toEqual([bundleId, bundleId]);
});

it('is entitled to time-sensitive notifications in both build configurations', () => {
  const expectedKey = 'com.apple.developer.usernotifications.time-sensitive';

  const enabledKeys = findMatches(PROJECT, /CODE_SIGN_ENTITLEMENTS = (.+);/g).flatMap(filePath =>
    findMatches(`ios/${filePath}`, /<key>(.+)<\/key>\s*<true\/>/g),
  );

  expect(enabledKeys).toEqual([expectedKey, expectedKey]);
});
