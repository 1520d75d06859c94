import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@app/data/languages';

import { name as appName } from '../app.json';
import { dependencies, version } from '../package.json';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
const IOS_SOURCE_DIRECTORY = 'ios/Pennyshelf';
// The app's `pt` is Brazilian Portuguese, which both platforms tag `pt-BR`.
const LANGUAGE_TAGS = LANGUAGES.map(language =>
  language === 'pt' ? 'pt-BR' : language,
);

function resolveProjectPath(relativePath: string): string {
  return path.join(__dirname, '..', relativePath);
}

function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the first capture group of every match of `pattern`. */
function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}

function getPlistArray(plist: string, key: string): string[] {
  const arrayPattern = new RegExp(
    `<key>${key}</key>\\s*<array>(.*?)</array>`,
    'gs',
  );
  const [arrayContent = ''] = findCaptures(plist, arrayPattern);
  return findCaptures(arrayContent, /<string>(.*?)<\/string>/g);
}

describe('package.json', () => {
  it('has a version that both platforms accept as a build number', () => {
    expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
  });
});

describe('Android project', () => {
  const manifest = readProjectFile(
    `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`,
  );

  it('starts the component named in app.json', () => {
    const mainActivity = readProjectFile(
      `${ANDROID_SOURCE_DIRECTORY}/java/app/pennyshelf/MainActivity.kt`,
    );

    expect(mainActivity).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  it('requests only the camera, internet and vibration permissions', () => {
    const requestedPermissions = findCaptures(
      manifest,
      /"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
    );

    expect(requestedPermissions).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  it('requests or removes every permission that an npm dependency declares', () => {
    const permissionPattern = /<uses-permission\s+android:name="(.+?)"/g;
    const libraryPermissions = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)))
      .map(readProjectFile)
      .flatMap(libraryManifest =>
        findCaptures(libraryManifest, permissionPattern),
      );

    expect(libraryPermissions).not.toHaveLength(0);
    expect(findCaptures(manifest, permissionPattern)).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it.each([
    'TransportBackendDiscovery',
    'JobInfoSchedulerService',
    'AlarmManagerSchedulerBroadcastReceiver',
  ])('removes the ML Kit uploader component %s', componentName => {
    expect(manifest).toMatch(
      new RegExp(`\\.${componentName}"\\s+tools:node="remove"`),
    );
  });

  it('bundles the barcode model so that the first scan works offline', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^VisionCamera_enableCodeScanner=true$/m,
    );
  });

  it.each([
    ['full-backup-content', 'backup_rules.xml'],
    ['cloud-backup', 'data_extraction_rules.xml'],
    ['device-transfer', 'data_extraction_rules.xml'],
  ])(
    'includes only the automatic backup file in %s',
    (elementName, fileName) => {
      const rules = readProjectFile(
        `${ANDROID_SOURCE_DIRECTORY}/res/xml/${fileName}`,
      );
      const elementPattern = new RegExp(
        `<${elementName}>\\s*(.*?)\\s*</${elementName}>`,
        'gs',
      );

      expect(findCaptures(rules, elementPattern)).toEqual([
        '<include domain="file" path="automatic-backup.json" />',
      ]);
    },
  );

  it('assigns only the release signing configuration', () => {
    const buildScript = readProjectFile('android/app/build.gradle');

    expect(findCaptures(buildScript, /signingConfigs\.(\w+)/g)).toEqual([
      'release',
    ]);
  });

  it('declares every shipped language', () => {
    const localeConfig = readProjectFile(
      `${ANDROID_SOURCE_DIRECTORY}/res/xml/locale_config.xml`,
    );

    expect(findCaptures(localeConfig, /android:name="(.+?)"/g)).toEqual(
      LANGUAGE_TAGS,
    );
  });
});

describe('iOS project', () => {
  const infoPlist = readProjectFile(`${IOS_SOURCE_DIRECTORY}/Info.plist`);
  const xcodeProject = readProjectFile(
    'ios/Pennyshelf.xcodeproj/project.pbxproj',
  );
  const fontFileNames = readdirSync(resolveProjectPath('assets/fonts')).filter(
    fileName => fileName.endsWith('.ttf'),
  );

  it('starts the component named in app.json', () => {
    const sceneDelegate = readProjectFile(
      `${IOS_SOURCE_DIRECTORY}/SceneDelegate.swift`,
    );

    expect(sceneDelegate).toContain(`withModuleName: "${appName}"`);
  });

  it('names SceneDelegate in the scene manifest', () => {
    expect(
      findCaptures(
        infoPlist,
        /UISceneDelegateClassName<\/key>\s*<string>(.+?)</g,
      ),
    ).toEqual(['$(PRODUCT_MODULE_NAME).SceneDelegate']);
  });

  it('has purpose strings only for the camera and the photo library', () => {
    expect(findCaptures(infoPlist, /<key>NS(\w+)UsageDescription</g)).toEqual([
      'Camera',
      'PhotoLibrary',
    ]);
  });

  it('registers every font in assets/fonts and the icon font', () => {
    expect(getPlistArray(infoPlist, 'UIAppFonts')).toEqual([
      ...fontFileNames,
      'MaterialDesignIcons.ttf',
    ]);
  });

  it.each([...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app bundle',
    fileName => {
      expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    },
  );

  it('declares every shipped language', () => {
    expect(getPlistArray(infoPlist, 'CFBundleLocalizations')).toEqual(
      LANGUAGE_TAGS,
    );
  });

  it.each(LANGUAGE_TAGS)('ships the camera prompt in %s', languageTag => {
    const stringsPath = `${languageTag}.lproj/InfoPlist.strings`;

    expect(xcodeProject).toContain(stringsPath);
    expect(readProjectFile(`${IOS_SOURCE_DIRECTORY}/${stringsPath}`)).toMatch(
      /^"NSCameraUsageDescription" = "[^"]+";$/m,
    );
  });
});
