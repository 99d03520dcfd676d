// Generates the Android and iOS projects in a temporary folder, and reads what a phone would get.

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { join, resolve } = require('node:path');
const { XML } = require('expo/config-plugins');
const withNetworkTimeouts = require('../../plugins/withNetworkTimeouts');

const ROOT = join(__dirname, '../..');
const SOURCES = ['app.json', 'package.json', 'react-native.config.js', 'assets', 'plugins'];
const MANIFEST = 'src/main/AndroidManifest.xml';
const RES = 'android/app/src/main/res';
const MAIN_APPLICATION = 'android/app/src/main/java/app/nkae/MainApplication.kt';
const BLUETOOTH = 'react-native-bluetooth-classic';

let project;
let manifest;

const read = (path) => fs.readFileSync(resolve(project, path), 'utf8');
const readXml = (path) => XML.parseXMLAsync(read(path));
const namesIn = (folder) => fs.readdirSync(join(project, folder)).map((name) => name.split('.')[0]);
const infoPlist = (key) =>
  read('ios/Nkae/Info.plist').match(
    `<key>${key}</key>\\s*(?:<array>\\s*)?<string>(.*)</string>`,
  )[1];
const infoPlistList = (key) =>
  read('ios/Nkae/Info.plist')
    .match(`<key>${key}</key>\\s*<array>([^]*?)</array>`)[1]
    .match(/(?<=<string>)[^<]+/g);

function run(tool, ...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const options = { cwd: project, env, encoding: 'utf8', stdio: 'pipe' };
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], options);
}

const linked = (command, platform) =>
  JSON.parse(run('autolinking', command, '--platform', platform, '--json'));

beforeAll(async () => {
  project = fs.mkdtempSync(join(tmpdir(), 'nkae-prebuild-'));
  for (const name of SOURCES) fs.cpSync(join(ROOT, name), join(project, name), { recursive: true });
  fs.symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  run('cli', 'prebuild', '--no-install');
  ({ manifest } = await readXml(`android/app/${MANIFEST}`));
}, 300_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

describe('Android', () => {
  test('is Nkae, upright and light', () => {
    expect(read(`${RES}/values/strings.xml`)).toContain('<string name="app_name">Nkae</string>');
    expect(read('android/app/build.gradle')).toContain("applicationId 'app.nkae'");
    expect(read(`android/app/${MANIFEST}`)).toContain('android:scheme="nkae"');
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
    expect(read(`${RES}/values/styles.xml`)).toContain('"AppTheme" parent="Theme.AppCompat.Light');
  });

  test('has its own launcher, splash and notification icons', () => {
    const layers = ['background', 'foreground', 'monochrome'].map((name) => `ic_launcher_${name}`);
    expect(read(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`).match(/(?<=@mipmap\/)\w+/g)).toEqual(
      layers,
    );
    expect(namesIn(`${RES}/mipmap-xxxhdpi`)).toEqual(expect.arrayContaining(layers));
    expect(namesIn(`${RES}/drawable-xxxhdpi`)).toEqual(['notification_icon', 'splashscreen_logo']);
    expect(read(`${RES}/values/colors.xml`)).toContain('"splashscreen_background">#1A0D0F<');
  });

  test('with its linked packages, asks only for the permissions that it uses', async () => {
    const folders = [
      ...Object.values(linked('react-native-config', 'android').dependencies).map(
        ({ platforms }) => platforms.android,
      ),
      ...linked('resolve', 'android').modules.flatMap(({ projects }) => projects),
    ];
    const paths = folders.map(({ sourceDir }) => join(sourceDir, MANIFEST)).filter(fs.existsSync);
    const declared = [{ manifest }, ...(await Promise.all(paths.map(readXml)))]
      .flatMap((file) => file.manifest['uses-permission'] ?? [])
      .map(({ $ }) => ({
        name: $['android:name'].replace('android.permission.', ''),
        upTo: $['android:maxSdkVersion'],
        removes: $['tools:node'] === 'remove',
      }));
    const kept = declared
      .filter(({ name }) => !declared.some((other) => other.removes && other.name === name))
      .map(({ name, upTo }) => (upTo ? `${name} up to ${upTo}` : name));

    expect([...new Set(kept)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH up to 30',
      'BLUETOOTH_ADMIN up to 30',
      'BLUETOOTH_CONNECT',
      // expo-screen-capture listens for screenshots as it loads, and from Android 14 needs this.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  // From Android 12 allowBackup no longer stops a transfer. The ledger is a database and shared
  // files are in the cache, so rules that include only preferences leave both behind.
  test('keeps the ledger out of backups and of transfers to a new phone', async () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    const rules = await readXml(
      'node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml',
    );
    for (const route of ['cloud-backup', 'device-transfer']) {
      const [{ include }] = rules['data-extraction-rules'][route];
      expect(include.map(({ $ }) => $.domain)).toEqual(['sharedpref']);
    }
  });

  test('sends Sentry no report of a freeze, which would not be scrubbed', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'io.sentry.anr.enable', 'android:value': 'false' },
    });
  });

  test('can store 200 MB', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });

  // Gradle merges in WorkManager's own permissions at build time, so the list above lacks some.
  test('links the background task, and blocks nothing that WorkManager needs', () => {
    const names = linked('resolve', 'android').modules.map(({ packageName }) => packageName);
    expect(names).toEqual(expect.arrayContaining(['expo-background-task', 'expo-task-manager']));
    const blocked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']);
    for (const name of ['ACCESS_NETWORK_STATE', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK']) {
      expect(blocked).not.toContain(`android.permission.${name}`);
    }
  });

  describe('network time-outs', () => {
    async function runPlugin(contents) {
      const { mainApplication } = withNetworkTimeouts({}).mods.android;
      const { modResults } = await mainApplication({ modRequest: {}, modResults: { contents } });
      return modResults.contents;
    }

    test('are set in onCreate before React Native loads', () => {
      const source = read(MAIN_APPLICATION);
      expect(source).toMatch(/super\.onCreate\(\)[^]*setOkHttpClientFactory[^]*loadReactNative\(/);
      expect(source).toContain('import com.facebook.react.modules.network.OkHttpClientProvider\n');
      expect(source).toContain('import java.util.concurrent.TimeUnit\n');
      expect(source.match(/\w+\(\d+, TimeUnit\.\w+\)/g)).toEqual([
        'connectTimeout(15, TimeUnit.SECONDS)',
        'writeTimeout(90, TimeUnit.SECONDS)',
        'readTimeout(330, TimeUnit.SECONDS)',
        'pingInterval(90, TimeUnit.SECONDS)',
      ]);
    });

    test('are not added twice', async () => {
      expect(await runPlugin(read(MAIN_APPLICATION))).toBe(read(MAIN_APPLICATION));
    });

    test('stop the build when the template has no place for them', async () => {
      await expect(runPlugin('package app.nkae\nclass MainApplication')).rejects.toThrow(
        'onCreate',
      );
    });
  });
});

describe('iOS', () => {
  test('is Nkae, upright and light, with its own icon and splash', () => {
    expect(infoPlist('CFBundleDisplayName')).toBe('Nkae');
    expect(infoPlist('CFBundleURLSchemes')).toBe('nkae');
    expect(infoPlist('UIUserInterfaceStyle')).toBe('Light');
    expect(read('ios/Nkae/Info.plist')).not.toContain('Landscape');
    expect(read('ios/Nkae.xcodeproj/project.pbxproj')).toMatch(
      /BUNDLE_IDENTIFIER = "?app\.nkae"?;/,
    );
    expect(namesIn('ios/Nkae/Images.xcassets/AppIcon.appiconset')).toContain(
      'App-Icon-1024x1024@1x',
    );
    expect(namesIn('ios/Nkae/Images.xcassets')).toContain('SplashScreenLogo');
  });

  test('asks for Face ID in its own words, and for nothing else', () => {
    expect(read('ios/Nkae/Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSFaceIDUsageDescription',
    ]);
    expect(infoPlist('NSFaceIDUsageDescription')).toMatch(/^Nkae uses Face ID so that only you/);
    expect(read('ios/Nkae/Nkae.entitlements')).not.toContain('<key>');
  });

  // expo-task-manager adds fetch by itself. The task runs as processing.
  test('may run the background task', () => {
    expect(infoPlistList('UIBackgroundModes').sort()).toEqual(['fetch', 'processing']);
    expect(infoPlistList('BGTaskSchedulerPermittedIdentifiers')).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('links the other native packages, but not Bluetooth', () => {
    const names = Object.keys(linked('react-native-config', 'ios').dependencies);
    expect(names).toContain('react-native-svg');
    expect(names).not.toContain(BLUETOOTH);
  });
});
