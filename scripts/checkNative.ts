import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import packageJson from '../package.json';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'build/native';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, {platforms: Record<Platform, object | null>} | undefined>;
}

function runCli(...cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {encoding: 'utf8'});
}

function checkAutolinking(platform: Platform): void {
  const config: AutolinkingConfig = JSON.parse(runCli('config', '--platform', platform));
  if (!config.project[platform]) {
    throw new Error(`The React Native CLI found no ${platform} project.`);
  }
  // Every native library has an android/ directory; the name of its iOS directory varies.
  const nativePackages = Object.keys(packageJson.dependencies).filter(name =>
    existsSync(path.join('node_modules', name, 'android')),
  );
  const unlinkedPackages = nativePackages.filter(name => !config.dependencies[name]?.platforms[platform]);
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: ${nativePackages.length} libraries autolinked`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  runCli('codegen', '--platform', platform, '--outputPath', outputDirectory);
  console.log(`${platform}: codegen succeeded`);
}

function checkReleaseBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}".`);
  }
  // The native builds also leave minification to the Hermes compiler.
  const bundleOptions = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  runCli('bundle', ...bundleOptions, '--bundle-output', bundlePath, '--assets-dest', outputDirectory);
  const hermescOptions = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath];
  execFileSync(path.join('node_modules/hermes-compiler/hermesc', hermescPath), hermescOptions);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
for (const platform of PLATFORMS) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  mkdirSync(outputDirectory, {recursive: true});
  checkAutolinking(platform);
  checkCodegen(platform, outputDirectory);
  checkReleaseBundle(platform, outputDirectory);
}
