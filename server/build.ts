import {build} from 'esbuild';
import manifest from './package.json' with {type: 'json'};

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    importWorker: 'src/modules/spreadsheets/workerMain.ts',
    documentWorker: 'src/modules/orders/document/renderDocument.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain workspace exports TypeScript, so it is the only bundled dependency.
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@voltagora/domain',
  ),
  logLevel: 'info',
});
