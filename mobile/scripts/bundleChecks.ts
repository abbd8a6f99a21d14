import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {
  findCaptures,
  readProjectFile,
  resolveProjectPath,
  type TargetPlatform,
} from './project';

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|bench)\/|^(mobile|domain)\/src\/(.+\/)?(testing\/|[^/]+\.test\.)|node_modules\/react-native-web\//;

interface RegisteredAsset {
  httpServerLocation: string;
  name: string;
  type: string;
}

export function checkBundleSources(sourceMapPath: string): void {
  const {sources} = JSON.parse(readProjectFile(sourceMapPath)) as {
    sources: string[];
  };
  const sourcePaths = sources.map(source =>
    path.relative(resolveProjectPath('..'), source).replaceAll(path.sep, '/'),
  );
  assert(
    sourcePaths.includes('mobile/index.js'),
    `${sourceMapPath} does not list mobile/index.js`,
  );
  const developmentPaths = sourcePaths.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  assert(
    developmentPaths.length === 0,
    `The bundle contains development code: ${developmentPaths.join(', ')}`,
  );
}

/** Returns the path, without its density, at which the running app looks for `asset`. */
function getRuntimeAssetPath(
  asset: RegisteredAsset,
  platform: TargetPlatform,
): string {
  const basePath = `${asset.httpServerLocation.slice(1)}/${asset.name}`;
  const name =
    platform === 'ios'
      ? basePath.replaceAll('../', '_')
      : basePath
          .toLowerCase()
          .replaceAll('/', '_')
          .replace(/\W/g, '')
          .replace(/^assets_/, '');
  return `${name}.${asset.type}`;
}

/** Checks that each asset that the bundle registers was written under its run-time name. */
export function checkBundleAssets(
  bundlePath: string,
  assetDirectory: string,
  platform: TargetPlatform,
): void {
  const writtenPaths = readdirSync(assetDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).map(file =>
    file
      .replaceAll(path.sep, '/')
      .replace(/^(drawable-\w+|raw)\/|@[\d.]+x(?=\.\w+$)/, ''),
  );
  const assets = findCaptures(
    readProjectFile(bundlePath),
    /registerAsset\((\{\s*"__packager_asset"[^}]+\})\)/g,
  );
  assert(
    assets.length > 0 || writtenPaths.length === 0,
    `${bundlePath} registers none of the files in ${assetDirectory}`,
  );
  for (const assetJson of assets) {
    const expectedPath = getRuntimeAssetPath(JSON.parse(assetJson), platform);
    assert(
      writtenPaths.includes(expectedPath),
      `${assetDirectory} lacks ${expectedPath}`,
    );
  }
}
