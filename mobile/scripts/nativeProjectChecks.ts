import assert from 'node:assert/strict';
import {existsSync, mkdirSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {name as appName} from '../app.json';
import {dependencies} from '../package.json';
import {
  findCaptures,
  readProjectFile,
  resolvePackagePath,
  resolveProjectPath,
  runCommand,
  type TargetPlatform,
} from './project';

const BUILD_FILES = [
  'android/settings.gradle',
  'android/build.gradle',
  'android/app/build.gradle',
  'ios/Podfile',
];
const ROOT_COMPONENT_HOSTS = [
  'android/app/src/main/java/com/voltagora/app/MainActivity.kt',
  'ios/Voltagora/AppDelegate.swift',
];

function hasNativeCode(packageName: string): boolean {
  return [resolveProjectPath('node_modules'), resolvePackagePath()].some(
    directory => existsSync(path.join(directory, packageName, 'android')),
  );
}

/** Runs the autolinking commands of Gradle and CocoaPods, and returns the number of linked packages. */
export function checkAutolinking(platform: TargetPlatform): number {
  const runAutolinking = (command: string, platformName: string): unknown =>
    JSON.parse(
      runCommand('node', [
        resolvePackagePath('expo/bin/autolinking'),
        command,
        '--json',
        `--platform=${platformName}`,
      ]),
    );
  const reactNativeConfig = runAutolinking('react-native-config', platform) as {
    dependencies: Record<string, {platforms: Record<string, unknown>}>;
  };
  const expoConfig = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ) as {modules: {packageName: string}[]};

  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  for (const packageName of nativePackages) {
    assert(
      reactNativeConfig.dependencies[packageName]?.platforms[platform] ||
        expoConfig.modules.some(module => module.packageName === packageName),
      `${packageName} is not autolinked on ${platform}`,
    );
  }
  return nativePackages.length;
}

export function checkCodegen(
  platform: TargetPlatform,
  outputDirectory: string,
): void {
  // The generator does not remove its temporary directories.
  const temporaryDirectory = path.join(outputDirectory, 'tmp');
  mkdirSync(temporaryDirectory, {recursive: true});
  runCommand(
    'node',
    [
      resolvePackagePath('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${resolveProjectPath()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ],
    {TMPDIR: temporaryDirectory},
  );
}

function checkBuildFilePaths(): void {
  for (const buildFile of BUILD_FILES) {
    for (const relativePath of findCaptures(
      readProjectFile(buildFile),
      /["'](\.\.\/[^"']+)["']/g,
    )) {
      assert(
        existsSync(resolveProjectPath(path.dirname(buildFile), relativePath)),
        `${buildFile} names the missing path ${relativePath}`,
      );
    }
  }
}

function checkAndroidResources(): void {
  const sourceDirectory = resolveProjectPath('android/app/src/main');
  const xmlFiles = readdirSync(sourceDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(file => file.endsWith('.xml'));
  const xml = xmlFiles
    .map(file => readProjectFile(path.join(sourceDirectory, file)))
    .join('\n');
  // AppCompat defines the abc_ resources.
  for (const [reference, type, name] of xml.matchAll(
    /(?<=[">])@(\w+)\/(?!abc_)(\w+)/g,
  )) {
    const filePattern = new RegExp(`\\b${type}(-[\\w-]+)?.${name}\\.xml$`);
    assert(
      xml.includes(`<${type} name="${name}"`) ||
        xmlFiles.some(file => filePattern.test(file)),
      `Android resource ${reference} is not defined`,
    );
  }
}

function checkIconFont(): void {
  const infoPlist = readProjectFile('ios/Voltagora/Info.plist');
  for (const fontFile of readdirSync(
    resolvePackagePath(
      '@react-native-vector-icons/material-design-icons/fonts',
    ),
  )) {
    assert(
      infoPlist.includes(`<string>${fontFile}</string>`),
      `UIAppFonts does not list ${fontFile}`,
    );
  }
}

/** Checks the paths and names by which the native projects refer to other files. */
export function checkProjectReferences(): void {
  checkBuildFilePaths();
  checkAndroidResources();
  checkIconFont();
  for (const sourceFile of ROOT_COMPONENT_HOSTS) {
    assert(
      readProjectFile(sourceFile).includes(`"${appName}"`),
      `${sourceFile} does not start the component "${appName}"`,
    );
  }
}
