import {build, mergeConfig} from 'vite';
import {createViteConfig, type PreviewMode} from '../preview/vite.config';

export async function buildPreview(
  mode: PreviewMode,
  outputDirectory: string,
): Promise<void> {
  await build(
    mergeConfig(createViteConfig(mode), {
      logLevel: 'error',
      build: {outDir: outputDirectory, emptyOutDir: true},
    }),
  );
}
