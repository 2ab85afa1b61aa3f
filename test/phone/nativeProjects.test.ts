// Asserts on the Android and iOS projects that `expo prebuild` generates from app.json.
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from '../../dev/expoCli';

const PREBUILD_TIMEOUT_MS = 5 * 60_000;
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const MAIN_ACTIVITY_PATH = 'android/app/src/main/java/app/pagefold/MainActivity.kt';
const INFO_PLIST_PATH = 'ios/Pagefold/Info.plist';

const workingDirectory = mkdtempSync(path.join(tmpdir(), 'pagefold-prebuild-'));

/** Removes the white space between XML tags. */
function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(workingDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

function getIntentFilters(action: string) {
  const filters =
    readGeneratedFile(MANIFEST_PATH).match(/<intent-filter.*?<\/intent-filter>/g) ?? [];
  return filters.filter((filter) => filter.includes(`"android.intent.action.${action}"`)).join();
}

function getPermissions(manifest: string) {
  return [...manifest.matchAll(/<uses-permission[^>]*?"android\.permission\.(\w+)"[^>]*>/g)].map(
    ([element, name]) => ({ name, isRemoved: element.includes('tools:node="remove"') }),
  );
}

function readLibraryManifests() {
  const lockfile = readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8');
  return Object.keys((JSON.parse(lockfile) as { packages: object }).packages)
    .map((directory) =>
      path.join(PROJECT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(workingDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(workingDirectory, 'node_modules'),
    'junction',
  );
  runExpoCommand(['prebuild', '--no-install'], { workingDirectory });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(workingDirectory, { recursive: true, force: true }));

describe('Android', () => {
  it('turns backup off', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it.each([
    ['MetricsOptOut', true],
    ['EnableSafeBrowsing', false],
  ])('sets the WebView option %s to %s', (name, value) => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain(
      `"android.webkit.WebView.${name}" android:value="${value}"`,
    );
  });

  it('deletes site data at launch', () => {
    expect(readGeneratedFile(MAIN_ACTIVITY_PATH)).toContain(
      'WebStorage.getInstance().deleteAllData()',
    );
  });

  it('resets a redelivered intent before the libraries read it in super.onCreate', () => {
    expect(readGeneratedFile(MAIN_ACTIVITY_PATH)).toMatch(
      /fun onCreate.*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*setIntent\(.*super\.onCreate/s,
    );
  });

  it('keeps only three of the permissions that the app and its libraries declare', () => {
    const permissions = [readGeneratedFile(MANIFEST_PATH), ...readLibraryManifests()].flatMap(
      getPermissions,
    );
    const names = new Set(permissions.map(({ name }) => name));
    permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
    expect(names).toEqual(new Set(['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE']));
  });

  it.each(['text/plain', 'text/html', 'multipart/related', 'application/zip', 'application/pdf'])(
    'receives a share of %s',
    (mimeType) => {
      expect(getIntentFilters('SEND')).toContain(`android:mimeType="${mimeType}"`);
    },
  );

  it.each(['scheme="https"', 'mimeType="text/html"', 'mimeType="application/pdf"'])(
    'offers to open %s',
    (attribute) => {
      expect(getIntentFilters('VIEW')).toContain(attribute);
    },
  );
});

describe('iOS', () => {
  it('forbids cleartext loads', () => {
    expect(readGeneratedFile(INFO_PLIST_PATH)).toContain(
      '<key>NSAllowsArbitraryLoads</key><false/>',
    );
  });

  it.each(['public.html', 'org.ietf.mhtml', 'public.zip-archive', 'com.adobe.pdf'])(
    'offers to open %s',
    (typeIdentifier) => {
      const [contentTypes] =
        /LSItemContentTypes.*?<\/array>/.exec(readGeneratedFile(INFO_PLIST_PATH)) ?? [];
      expect(contentTypes).toContain(`<string>${typeIdentifier}</string>`);
    },
  );

  it('receives a copy of an opened file', () => {
    expect(readGeneratedFile(INFO_PLIST_PATH)).toContain(
      '<key>LSSupportsOpeningDocumentsInPlace</key><false/>',
    );
  });

  it('has a share extension for links', () => {
    expect(readGeneratedFile('ios/expo-sharing-extension/Info.plist')).toContain(
      'SupportsWebURLWithMaxCount</key><integer>1</integer>',
    );
  });

  it('registers the URL scheme with which the share extension opens the app', () => {
    expect(readGeneratedFile(INFO_PLIST_PATH)).toContain(
      '<key>CFBundleURLSchemes</key><array><string>pagefold</string>',
    );
  });

  it('names the share extension after the app', () => {
    expect(readGeneratedFile('ios/Pagefold.xcodeproj/project.pbxproj')).toContain(
      'INFOPLIST_KEY_CFBundleDisplayName = "Pagefold"',
    );
  });

  it('supports every orientation of an iPad', () => {
    expect(readGeneratedFile(INFO_PLIST_PATH)).toMatch(
      /UISupportedInterfaceOrientations~ipad<\/key><array>(<string>\w+<\/string>){4}/,
    );
  });
});
