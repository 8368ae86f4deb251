import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MODULE_DIRECTORY = path.resolve('modules/udp-socket');
const SPEC_HEADER_PATH = 'jni/react/renderer/components/UdpSocketSpec/UdpSocketSpecJSI.h';

function runCommand(command: string, ...args: string[]) {
  return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });
}

function createBuildDirectory(name: string) {
  const directory = path.resolve('build/udp-socket', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

function getAutolinkingConfig(platform: string) {
  const args = ['react-native-config', '--platform', platform, '--json'];
  return JSON.parse(runCommand('npx', 'expo-modules-autolinking', ...args));
}

test("compiles and links against React Native's sources", () => {
  const directory = createBuildDirectory('cmake');

  runCommand('cmake', '-S', path.join(__dirname, 'cpp'), '-B', directory);
  runCommand('cmake', '--build', directory, '--parallel', '2');

  expect(existsSync(path.join(directory, 'libapp.so'))).toBe(true);
});

test('the committed codegen output is current', () => {
  const directory = createBuildDirectory('codegen');

  runCommand(path.join(MODULE_DIRECTORY, 'generate-android-spec.sh'), directory);

  const committedDirectory = path.join(MODULE_DIRECTORY, 'android/generated');
  expect(runCommand('diff', '--recursive', directory, committedDirectory)).toBe('');
});

test('autolinks on Android as a pure C++ module', () => {
  const { dependencies } = getAutolinkingConfig('android');

  expect(dependencies['udp-socket'].platforms.android).toMatchObject({
    isPureCxxDependency: true,
    libraryName: 'UdpSocketSpec',
    cmakeListsPath: path.join(MODULE_DIRECTORY, 'android/generated/jni/CMakeLists.txt'),
    cxxModuleCMakeListsPath: path.join(MODULE_DIRECTORY, 'android/CMakeLists.txt'),
    cxxModuleCMakeListsModuleName: 'udp_socket',
    cxxModuleHeaderName: 'UdpSocketModule',
  });
});

test('autolinks on iOS through its podspec', () => {
  const { dependencies } = getAutolinkingConfig('ios');

  expect(dependencies['udp-socket'].platforms.ios.podspecPath).toBe(
    path.join(MODULE_DIRECTORY, 'UdpSocket.podspec'),
  );
});

test('the codegen step of `pod install` generates the header that Android has', () => {
  const directory = createBuildDirectory('ios');
  const generatedDirectory = path.join(directory, 'build/generated');
  mkdirSync(path.join(generatedDirectory, 'autolinking'), { recursive: true });
  writeFileSync(
    path.join(generatedDirectory, 'autolinking/autolinking.json'),
    JSON.stringify(getAutolinkingConfig('ios')),
  );

  runCommand(
    ...[process.execPath, 'node_modules/react-native/scripts/generate-codegen-artifacts.js'],
    ...['--path', process.cwd(), '--targetPlatform', 'ios', '--outputPath', directory],
  );

  expect(
    readFileSync(path.join(generatedDirectory, 'ios/ReactCodegen/UdpSocketSpecJSI.h'), 'utf8'),
  ).toBe(readFileSync(path.join(MODULE_DIRECTORY, 'android/generated', SPEC_HEADER_PATH), 'utf8'));
});
