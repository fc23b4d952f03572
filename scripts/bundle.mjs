/**
 * The checks of a phone build that need no SDK: autolinking, codegen, and the
 * release bundles compiled to Hermes bytecode. Output goes to build/.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FORBIDDEN_MODULE =
  /^(dev|test|e2e|bench)\/|^src\/.*\.test\.tsx?$|node_modules\/react-native-web\//;

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function runReactNative(cliArguments) {
  try {
    return execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', ...cliArguments],
      { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
    );
  } catch (error) {
    console.error(error.stdout);
    throw new Error(
      `react-native ${cliArguments[0]} exited with status=${error.status}`,
    );
  }
}

function hasPodspec(packageName) {
  return fs
    .readdirSync(`node_modules/${packageName}`)
    .some(name => name.endsWith('.podspec'));
}

function checkAutolinking() {
  const { dependencies, project } = JSON.parse(runReactNative(['config']));
  const nativePackageNames = Object.keys(readJson('package.json').dependencies)
    .filter(name => name !== 'react-native')
    .filter(hasPodspec);
  for (const platform of PLATFORMS) {
    assert(project[platform], `No ${platform} project was found`);
    const unlinkedNames = nativePackageNames.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    assert.equal(
      unlinkedNames.length,
      0,
      `Not autolinked on ${platform}: ${unlinkedNames}`,
    );
  }
  console.log(
    `autolinking: ${nativePackageNames.length} packages on both platforms`,
  );
}

function checkCodegen() {
  const outputDirectory = 'build/codegen';
  runReactNative([
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    outputDirectory,
  ]);
  const filePaths = fs.readdirSync(outputDirectory, { recursive: true });
  const expectedContents = {
    'NativeStoreBillingSpec.java': 'package com.facebook.fbreact.specs;',
    'FindmarkSpecs.h': '@protocol NativeStoreBillingSpec',
    'RCTModuleProviders.mm': '@"NativeStoreBilling": @"RCTNativeStoreBilling"',
  };
  for (const [fileName, expectedText] of Object.entries(expectedContents)) {
    const hasText = filePaths
      .filter(filePath => path.basename(filePath) === fileName)
      .map(filePath =>
        fs.readFileSync(path.join(outputDirectory, filePath), 'utf8'),
      )
      .some(text => text.includes(expectedText));
    assert(hasText, `Codegen wrote no ${fileName} with ${expectedText}`);
  }
  console.log('codegen: NativeStoreBilling generated for both platforms');
}

/** Paths relative to the project root, with forward slashes. */
function readModulePaths(sourceMapPath) {
  return readJson(sourceMapPath).sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

function buildBundle(platform) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  fs.mkdirSync(outputDirectory);
  runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in the Gradle and Xcode builds: Hermes needs no minified input.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const modulePaths = readModulePaths(sourceMapPath);
  // Without this, a change of path format would let the next check pass.
  assert(
    modulePaths.includes('src/App.tsx'),
    `${sourceMapPath} does not list src/App.tsx`,
  );
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_MODULE.test(modulePath),
  );
  assert.equal(
    forbiddenPaths.length,
    0,
    `The ${platform} bundle contains development modules: ${forbiddenPaths}`,
  );

  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-O0', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabytes} MB of unoptimized bytecode`,
  );
}

for (const name of ['codegen', ...PLATFORMS]) {
  fs.rmSync(`build/${name}`, { recursive: true, force: true });
}
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(buildBundle);
