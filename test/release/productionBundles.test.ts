import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'export-'));

beforeAll(() => {
  const bytecodeArguments = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runExpo(PROJECT_DIRECTORY, ['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArguments]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readOutputJson(filePath: string) {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

/** Returns the path of each module in the bundle, relative to the project directory and with a leading slash. */
function listBundledModules(platform: string): string[] {
  const bundlePath = readOutputJson('metadata.json').fileMetadata[platform].bundle;
  return readOutputJson(`${bundlePath}.map`).sources;
}

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  test('contains the app and the native platform', () => {
    expect(listBundledModules(platform)).toEqual(
      expect.arrayContaining(['/src/createApp.tsx', '/src/native/createNativePlatform.ts']),
    );
  });

  test('contains nothing from dev/, test/ or bench/', () => {
    expect(listBundledModules(platform).filter((modulePath) => /^\/(dev|test|bench)\//.test(modulePath))).toEqual([]);
  });
});
