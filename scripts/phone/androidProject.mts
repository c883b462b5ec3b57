import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { getLinkedPackages } from './autolinking.mts';
import {
  APPLICATION_ID,
  assertEmpty,
  assertFileContains,
  findMatches,
  readText,
} from './project.mts';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const BACKUP_DOMAINS = ['database', 'external', 'file', 'root', 'sharedpref'];

type Attributes = Record<string, string>;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});

function readPermissions(manifestPath: string): Attributes[] {
  return (
    xmlParser.parse(readText(manifestPath), true).manifest['uses-permission'] ??
    []
  );
}

function checkPermissions(): void {
  const permissions = readPermissions(MANIFEST_PATH);
  const libraryPermissions = getLinkedPackages('android')
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(readPermissions)
    .map(({ name }) => String(name));
  assertEmpty(
    libraryPermissions.filter(
      name => !permissions.some(permission => permission.name === name),
    ),
    'Library permissions that the app manifest neither declares nor removes',
  );

  const requestedPermissions = findMatches(
    readText('src/native/device/permissions.ts'),
    /(?<=ANDROID\.)\w+/g,
  );
  assertEmpty(
    [
      ...requestedPermissions,
      'INTERNET',
      'POST_NOTIFICATIONS',
      'FOREGROUND_SERVICE_DATA_SYNC',
    ].filter(
      name =>
        !permissions.some(
          permission =>
            permission.name === `android.permission.${name}` &&
            permission.node !== 'remove',
        ),
    ),
    'Permissions that the app uses without declaring them',
  );
}

function checkManifest(): void {
  const { manifest } = xmlParser.parse(readText(MANIFEST_PATH), true);
  const { application } = manifest;
  assert.equal(application.allowBackup, 'false');
  assert.equal(application.dataExtractionRules, '@xml/data_extraction_rules');
  assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
  assert.equal(application.service.foregroundServiceType, 'dataSync');
  assert.equal(application['uses-native-library'].name, 'libOpenCL.so');
  assert.equal(application.activity.screenOrientation, undefined);
  assertEmpty(
    manifest['uses-feature']
      .filter(({ required }: Attributes) => required !== 'false')
      .map(({ name }: Attributes) => name),
    'Hardware features that are not optional',
  );

  const settingsActionPattern = /android\.settings\.\w+/g;
  assert.deepEqual(
    findMatches(JSON.stringify(manifest.queries), settingsActionPattern),
    findMatches(
      readText('src/native/device/deviceControls.ts'),
      settingsActionPattern,
    ),
  );
}

function checkBackupRules(): void {
  const rules = xmlParser.parse(
    readText(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`),
    true,
  )['data-extraction-rules'];
  for (const section of ['cloud-backup', 'device-transfer']) {
    assert.deepEqual(
      rules[section].exclude.map(({ domain }: Attributes) => domain).sort(),
      BACKUP_DOMAINS,
    );
  }
}

function checkResourceReferences(): void {
  const paths = readdirSync(`${MAIN_DIRECTORY}/res`, {
    recursive: true,
    encoding: 'utf8',
  });
  const xml = [
    MANIFEST_PATH,
    `${MAIN_DIRECTORY}/res/values/styles.xml`,
    `${MAIN_DIRECTORY}/res/mipmap-anydpi/ic_launcher.xml`,
  ]
    .map(readText)
    .join();
  const references = [
    ...findMatches(xml, /(?<=@)(drawable|mipmap|xml)\/\w+/g),
    'drawable/ic_notification',
  ];
  const resources = paths.map(path =>
    path.replace(/^(\w+)[^/]*\/(\w+)\.\w+$/, '$1/$2'),
  );
  assertEmpty(
    references.filter(reference => !resources.includes(reference)),
    'Missing resources',
  );
}

function checkGradleSettings(): void {
  assertFileContains(
    'android/gradle.properties',
    'rnllamaBuildFromSource=true',
  );
  assertFileContains(
    'android/gradle.properties',
    'reactNativeArchitectures=arm64-v8a,x86_64\n',
  );
  assertFileContains('android/gradle.properties', 'edgeToEdgeEnabled=true');
  assertFileContains(
    'android/app/build.gradle',
    `applicationId "${APPLICATION_ID}"`,
  );
  assertFileContains(
    'android/app/build.gradle',
    'main.assets.srcDirs += "../../assets"',
  );
  assertFileContains(
    'android/app/proguard-rules.pro',
    '-keep class com.rnllama.** { *; }',
  );
  assert.ok(
    !readText('android/app/build.gradle').includes('signingConfigs.debug'),
    'A release must not use the debug key',
  );
}

export function checkAndroidProject(): void {
  checkPermissions();
  checkManifest();
  checkBackupRules();
  checkResourceReferences();
  checkGradleSettings();
}
