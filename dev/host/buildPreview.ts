import {build, mergeConfig} from 'vite';
import createViteConfig from '../preview/vite.config';

/** A `development` build keeps React's warnings; a `production` build is for timing. */
export async function buildPreview(
  mode: 'development' | 'production',
  outputDirectory: string,
): Promise<void> {
  await build(
    mergeConfig(createViteConfig({command: 'build', mode}), {
      mode,
      configFile: false,
      logLevel: 'error',
      build: {outDir: outputDirectory, emptyOutDir: true},
    }),
  );
}
