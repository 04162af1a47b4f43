import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PERMISSION_PATTERN = /<uses-permission\s+android:name="([^"]+)"/g;

function runJsonCommand(command) {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  return JSON.parse(execSync(`npx ${command} --json`, { encoding: 'utf8', env }));
}

/** Introspection does not merge the manifests of autolinked libraries, as a build does. */
function listLibraryPermissions() {
  const { modules } = runJsonCommand('expo-modules-autolinking resolve -p android');
  const { dependencies } = runJsonCommand(
    'expo-modules-autolinking react-native-config -p android',
  );
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map((project) => path.join(project.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, permission]) => permission);
}

const config = runJsonCommand('expo config --type introspect');
const { ios, android } = config._internal.modResults;

it('has the same identifier on both platforms', () => {
  expect(config.ios.bundleIdentifier).toBe('uk.co.fernstone.app');
  expect(config.android.package).toBe('uk.co.fernstone.app');
});

it.each([
  ['app', config.icon],
  ['adaptive', config.android.adaptiveIcon.foregroundImage],
  ['themed', config.android.adaptiveIcon.monochromeImage],
])('has a file for the %s icon', (_iconName, iconPath) => {
  expect(existsSync(iconPath)).toBe(true);
});

describe('iOS', () => {
  it('registers the deep-link scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('fernstone');
  });

  it('declares only the camera and photo permissions, each with its own text', () => {
    const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Fernstone /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Fernstone /),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Fernstone /),
    });
  });

  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has only the background mode of the background task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  it('allows no cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  it('registers the deep-link scheme', () => {
    expect(application.activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({ data: [{ $: { 'android:scheme': 'fernstone' } }] }),
    );
  });

  it('requests only the permissions that the app uses', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('does not opt in to cleartext traffic', () => {
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
    expect(application.$).not.toHaveProperty('android:networkSecurityConfig');
  });

  it('excludes the sign-in tokens from system backups', () => {
    expect(application.$).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});
