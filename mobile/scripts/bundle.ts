// Runs every step of a release build that needs no SDK. The output is in mobile/build.
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {checkBundleAssets, checkBundleSources} from './bundleChecks';
import {
  checkAutolinking,
  checkCodegen,
  checkProjectReferences,
} from './nativeProjectChecks';
import {
  PLATFORMS,
  resolvePackagePath,
  resolveProjectPath,
  runCommand,
  type TargetPlatform,
} from './project';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles and compiles with the options of Gradle and Xcode; returns the bytecode size in bytes. */
function buildBytecode(
  platform: TargetPlatform,
  outputDirectory: string,
): number {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  const assetDirectory = path.join(outputDirectory, 'assets');
  mkdirSync(assetDirectory, {recursive: true});

  runCommand('node', [
    resolvePackagePath('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);
  checkBundleSources(sourceMapPath);
  checkBundleAssets(bundlePath, assetDirectory, platform);

  const hermescPath = resolvePackagePath(
    'hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
  );
  runCommand(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

checkProjectReferences();
for (const platform of PLATFORMS) {
  const outputDirectory = resolveProjectPath('build', platform);
  rmSync(outputDirectory, {recursive: true, force: true});

  const packageCount = checkAutolinking(platform);
  checkCodegen(platform, path.join(outputDirectory, 'codegen'));
  console.log(
    `${platform}: ${packageCount} native packages autolinked, codegen passed`,
  );

  const byteCount = buildBytecode(platform, outputDirectory);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
