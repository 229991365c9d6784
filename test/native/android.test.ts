import { version } from '../../package.json';
import { LANGUAGES } from '../../src/i18n';
import { findMatches, hasProjectFile } from './projectFiles';

const BUILD_FILE = 'android/app/build.gradle';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

it.each(findMatches('src/theme/fonts.ts', /'(BricolageGrotesque-\w+)'/g))(
  'bundles the font %s',
  fontFamily => {
    const [assetDirectory] = findMatches(BUILD_FILE, /assets\.srcDirs \+= \["(.+)"\]/g);

    expect(hasProjectFile(`android/app/${assetDirectory}/fonts/${fontFamily}.ttf`)).toBe(true);
  },
);

it("lists the app's languages in the locale configuration", () => {
  const locales = findMatches(`${RESOURCE_DIRECTORY}/xml/locales_config.xml`, /:name="(.+)"/g);

  expect(locales).toEqual(LANGUAGES);
});

it('has the version of package.json', () => {
  expect(findMatches(BUILD_FILE, /versionName "(.+)"/g)).toEqual([version]);
});

describe("the notifier's icon", () => {
  const [iconName] = findMatches('src/services/device/notifeePayloads.ts', /SMALL_ICON = '(.+)'/g);

  it('exists as a drawable', () => {
    expect(hasProjectFile(`${RESOURCE_DIRECTORY}/drawable/${iconName}.xml`)).toBe(true);
  });

  it('is kept from resource shrinking', () => {
    const keepFile = `${RESOURCE_DIRECTORY}/raw/app_kotsulog_keep.xml`;

    expect(findMatches(keepFile, /@drawable\/(\w+)/g)).toContain(iconName);
  });
});

describe("the phone's own backup", () => {
  const [coverDirectory] = findMatches(
    'src/services/device/deviceCoverStorage.ts',
    /\{DocumentDirectoryPath\}\/(\w+)/g,
  );
  const databaseRule = '<include domain="database" path="async-storage" />';
  const coverAttributes = `domain="file" path="${coverDirectory}"`;

  it('is enabled, with both rule files', () => {
    const pattern = /android:((?:allowBackup|dataExtractionRules|fullBackupContent)=".+")/g;

    expect(findMatches('android/app/src/main/AndroidManifest.xml', pattern)).toEqual([
      'allowBackup="true"',
      'dataExtractionRules="@xml/data_extraction_rules"',
      'fullBackupContent="@xml/backup_rules"',
    ]);
  });

  it.each([
    ['xml/data_extraction_rules', 'cloud-backup', []],
    ['xml/data_extraction_rules', 'device-transfer', [`<include ${coverAttributes} />`]],
    [
      'xml-v28/backup_rules',
      'full-backup-content',
      [`<include ${coverAttributes} requireFlags="deviceToDeviceTransfer" />`],
    ],
    ['xml/backup_rules', 'full-backup-content', []],
  ])('in %s, %s has the database, and covers only for a transfer', (fileName, tag, coverRules) => {
    const pattern = new RegExp(`<${tag}>(.+)</${tag}>`, 'gs');
    const [rules] = findMatches(`${RESOURCE_DIRECTORY}/${fileName}.xml`, pattern);

    expect(rules.match(/<.+>/g)).toEqual([databaseRule, ...coverRules]);
  });
});
