import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');
let outputDirectory: string;

function readOutput(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function listPermissions(variant: string, isRemoved: boolean) {
  const elements =
    readOutput(`android/app/src/${variant}/AndroidManifest.xml`).match(/<uses-permission [^>]*>/g) ?? [];
  return elements
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => /\.(\w+)"/.exec(element)?.[1])
    .sort();
}

/** Generates the native projects from the template that ships in the expo package. Nothing is compiled. */
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'leeway-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  const expoDirectory = path.join(PROJECT_ROOT, 'node_modules/expo');
  execFileSync(
    process.execPath,
    [`${expoDirectory}/bin/cli`, 'prebuild', '--no-install', '--template', `${expoDirectory}/template.tgz`],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test('a release build asks only for exact alarms and vibration, besides what the libraries add', () => {
    const releaseRemovals = listPermissions('release', true);
    const permissions = listPermissions('main', false).filter((name) => !releaseRemovals.includes(name));
    expect(permissions).toEqual(['SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });

  test("the libraries' overlay, storage and push permissions are removed", () => {
    expect(listPermissions('main', true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECEIVE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('a debug build keeps INTERNET for Metro', () => {
    expect(listPermissions('main', false)).toContain('INTERNET');
  });

  test('cloud backup is off', () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
  });

  test("device transfer excludes the app's files", () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    expect(readOutput('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>.*<exclude domain="file" path="\."\/>/s,
    );
  });
});

describe('iOS', () => {
  test('there is no push entitlement', () => {
    expect(readOutput('ios/Leeway/Leeway.entitlements')).not.toContain('aps-environment');
  });

  test('the database directory is excluded from backup before React Native starts', () => {
    expect(readOutput('ios/Leeway/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*ExpoReactNativeFactory/s,
    );
  });
});
