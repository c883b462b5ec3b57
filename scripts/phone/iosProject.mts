import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { parse as parsePlist } from 'plist';
import {
  APPLICATION_ID,
  assertEmpty,
  assertFileContains,
  findMatches,
  packageManifest,
  readText,
} from './project.mts';

const TARGET_DIRECTORY = 'ios/Cloche';
const BUNDLED_RESOURCES = [
  'Images.xcassets',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
  'fonts',
];
const ENTITLEMENTS = [
  'com.apple.developer.kernel.extended-virtual-addressing',
  'com.apple.developer.kernel.increased-memory-limit',
];
/** For each permission of react-native-permissions: its Podfile name and its Info.plist keys. */
const PERMISSION_SETTINGS: Record<string, { handler: string; keys: string[] }> =
  {
    CAMERA: { handler: 'Camera', keys: ['NSCameraUsageDescription'] },
    MICROPHONE: {
      handler: 'Microphone',
      keys: ['NSMicrophoneUsageDescription'],
    },
    CALENDARS_WRITE_ONLY: {
      handler: 'CalendarsWriteOnly',
      keys: [
        'NSCalendarsWriteOnlyAccessUsageDescription',
        'NSCalendarsUsageDescription',
      ],
    },
  };
/** The photo picker, the share sheet's Save Image action and the event editor need these. */
const SYSTEM_VIEW_KEYS = [
  'NSPhotoLibraryUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSContactsUsageDescription',
];

function readPlist(fileName: string): Record<string, unknown> {
  return parsePlist(readText(`${TARGET_DIRECTORY}/${fileName}`)) as Record<
    string,
    unknown
  >;
}

function checkPermissions(): void {
  const info = readPlist('Info.plist');
  const keys = [...SYSTEM_VIEW_KEYS];
  for (const name of findMatches(
    readText('src/native/device/permissions.ts'),
    /(?<=IOS\.)\w+/g,
  )) {
    const settings = PERMISSION_SETTINGS[name];
    assert.ok(settings, `PERMISSION_SETTINGS has no entry for ${name}`);
    assertFileContains('ios/Podfile', `'${settings.handler}'`);
    keys.push(...settings.keys);
  }
  assertEmpty(
    keys.filter(key => !info[key]),
    'Missing usage descriptions',
  );
}

function checkPropertyLists(): void {
  const info = readPlist('Info.plist');
  const fontPaths = readdirSync('assets/fonts')
    .filter(name => name.endsWith('.ttf'))
    .map(name => `fonts/${name}`);
  assert.deepEqual(info.UIAppFonts, fontPaths.sort());
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  assert.equal(
    (info['UISupportedInterfaceOrientations~ipad'] as string[]).length,
    4,
  );

  assert.ok(
    info.UIApplicationSceneManifest,
    'Info.plist has no UIApplicationSceneManifest, which the iOS 27 SDK requires',
  );

  const entitlements = readPlist('Cloche.entitlements');
  assertEmpty(
    ENTITLEMENTS.filter(key => entitlements[key] !== true),
    'Missing entitlements',
  );
  assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
}

function checkXcodeProject(): void {
  // The xcode package has no type declarations.
  const project = createRequire(import.meta.url)('xcode')
    .project('ios/Cloche.xcodeproj/project.pbxproj')
    .parseSync();
  const targetId = project.getFirstTarget().uuid;
  const resources = project
    .pbxResourcesBuildPhaseObj(targetId)
    .files.map(({ comment }: { comment: string }) => comment);
  assertEmpty(
    BUNDLED_RESOURCES.filter(
      name => !resources.includes(`${name} in Resources`),
    ),
    'Resources that the target does not bundle',
  );

  const sources = project
    .pbxSourcesBuildPhaseObj(targetId)
    .files.map(({ comment }: { comment: string }) => comment);
  assertEmpty(
    readdirSync(TARGET_DIRECTORY).filter(
      name =>
        name.endsWith('.swift') && !sources.includes(`${name} in Sources`),
    ),
    'Sources that the target does not compile',
  );

  const expectedSettings = {
    PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID,
    MARKETING_VERSION: packageManifest.version,
    CODE_SIGN_ENTITLEMENTS: 'Cloche/Cloche.entitlements',
    TARGETED_DEVICE_FAMILY: '"1,2"',
    DEVELOPMENT_TEAM: undefined,
  };
  for (const configuration of ['Debug', 'Release']) {
    for (const [name, expected] of Object.entries(expectedSettings)) {
      const actual = project.getBuildProperty(name, configuration, 'Cloche');
      assert.equal(
        actual,
        expected,
        `${name} in ${configuration}: expected=${expected}, actual=${actual}`,
      );
    }
  }
}

function checkImages(): void {
  for (const imageSet of ['AppIcon.appiconset', 'SplashLogo.imageset']) {
    const directory = `${TARGET_DIRECTORY}/Images.xcassets/${imageSet}`;
    const { images }: { images: { filename: string }[] } = JSON.parse(
      readText(`${directory}/Contents.json`),
    );
    assertEmpty(
      images
        .map(({ filename }) => `${directory}/${filename}`)
        .filter(path => !existsSync(path)),
      'Missing images',
    );
  }
}

export function checkIosProject(): void {
  checkPermissions();
  checkPropertyLists();
  checkXcodeProject();
  checkImages();
  assertFileContains('ios/Podfile', "ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'");
}
