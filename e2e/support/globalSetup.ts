import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import path from 'node:path';
import type {TestProject} from 'vitest/node';
import {buildPreview} from '../../dev/host/buildPreview';
import {prepareDemoShop} from '../../dev/host/prepareDemoShop';
import {createTemporaryDatabase} from '../../server/src/testing/temporaryDatabase';
import {CACHE_DIRECTORY} from './directories';
import {createShopConfig} from './shopConfig';

declare module 'vitest' {
  interface ProvidedContext {
    previewDirectory: string;
    templateDatabaseName: string;
  }
}

/** Builds the preview and seeds the database that each test file copies. */
export default async function prepareSuite(project: TestProject) {
  const template = await createTemporaryDatabase();
  await mkdir(CACHE_DIRECTORY, {recursive: true});
  const previewDirectory = await mkdtemp(
    path.join(CACHE_DIRECTORY, 'preview-'),
  );

  async function cleanUpSuite() {
    await template.drop();
    await rm(previewDirectory, {recursive: true});
  }

  try {
    await Promise.all([
      buildPreview('development', previewDirectory),
      prepareDemoShop(createShopConfig({DATABASE_URL: template.url})),
    ]);
  } catch (error) {
    await cleanUpSuite();
    throw error;
  }
  project.provide('previewDirectory', previewDirectory);
  project.provide('templateDatabaseName', template.name);
  return cleanUpSuite;
}
