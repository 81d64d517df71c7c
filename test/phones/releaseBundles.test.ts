import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {promisify} from 'node:util';

const runCommand = promisify(execFile);
const BUILD_TIMEOUT_MS = 600_000;
const API_URL = 'https://api.roostline.example';
const HERMES_DIRECTORIES = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};
const hermesDirectory = HERMES_DIRECTORIES[`${process.platform}-${process.arch}`];
// The compiler ships no binary for other systems, such as Linux on Arm.
const testWithHermes = hermesDirectory ? test : test.skip;

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const bundlePath = `build/bundles/${platform}.js`;
  let sources;

  beforeAll(async () => {
    mkdirSync('build/bundles', {recursive: true});
    // The command that the Gradle and Xcode builds run.
    const command = `expo export:embed --platform ${platform} --dev false --minify false --entry-file index.ts --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
    await runCommand('npx', command.split(' '), {
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: API_URL,
      },
    });
    sources = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  }, BUILD_TIMEOUT_MS);

  test('holds project code from the entry, src/ and core/ only', () => {
    const projectRoots = sources
      .filter(source => /\.tsx?$/.test(source) && !source.includes('node_modules'))
      .map(source => source.split('/')[1]);
    expect([...new Set(projectRoots)].sort()).toEqual(['core', 'index.ts', 'src']);
  });

  test('holds no library that only dev/ uses', () => {
    expect(
      sources.filter(source => /notifee|leaflet|react-native-web|idb-keyval/.test(source)),
    ).toEqual([]);
  });

  test('takes the API address from the build setting', () => {
    expect(readFileSync(bundlePath).includes(API_URL)).toBe(true);
  });

  testWithHermes(
    'compiles to Hermes bytecode',
    async () => {
      await runCommand(`node_modules/hermes-compiler/hermesc/${hermesDirectory}/hermesc`, [
        '-emit-binary',
        '-O0',
        '-w',
        '-out',
        `${bundlePath}.hbc`,
        bundlePath,
      ]);
      expect(statSync(`${bundlePath}.hbc`).size).toBeGreaterThan(1e6);
    },
    BUILD_TIMEOUT_MS,
  );
});
