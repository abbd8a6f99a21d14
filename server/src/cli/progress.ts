import {Presets, SingleBar} from 'cli-progress';

export type ProgressReporter = (fraction: number, stage: string) => void;

/** Shows a bar on standard error while `runTask` runs, when that is a terminal. */
export async function showProgress<Result>(
  runTask: (reportProgress: ProgressReporter) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      format: '{bar} {stage} ({duration_formatted})',
      clearOnComplete: true,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  bar.start(1, 0, {stage: 'starting'});
  try {
    return await runTask((fraction, stage) => bar.update(fraction, {stage}));
  } finally {
    bar.stop();
  }
}
