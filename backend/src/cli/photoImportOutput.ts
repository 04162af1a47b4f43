import { Presets, SingleBar } from 'cli-progress';
import type { PhotoImportResult } from '../services/guide/commonsPhotoImport.service.ts';

interface ProgressReporter {
  reportProgress: (completedCount: number, totalCount: number) => void;
  reportPause: (resumeAt: Date) => void;
  stopProgress: () => void;
}

/** The bar appears with the first result, so an import that cannot start prints only its error. */
export function createProgressReporter(): ProgressReporter {
  const bar = new SingleBar(
    {
      format: '{bar} {value}/{total} photos ({percentage}%)',
      stream: process.stdout,
      noTTYOutput: true,
      // Otherwise the bar turns line wrapping off, and Ctrl+C would leave the terminal that way.
      linewrap: true,
    },
    Presets.shades_classic,
  );
  return {
    reportProgress(completedCount, totalCount) {
      if (bar.isActive) bar.update(completedCount);
      else bar.start(totalCount, completedCount);
    },
    reportPause(resumeAt) {
      bar.stop();
      console.log(`Rate limited by Commons. Resuming at ${resumeAt.toLocaleTimeString('en-GB')}.`);
    },
    stopProgress: () => bar.stop(),
  };
}

/** Returns one line for each photo that was not imported, then the totals. */
export function formatImportSummary(results: PhotoImportResult[], dataDirectory: string): string {
  if (results.length === 0) return `Every Commons photo is already imported into ${dataDirectory}.`;

  const counts = { imported: 0, skipped: 0, failed: 0 };
  const lines: string[] = [];
  for (const result of results) {
    counts[result.status] += 1;
    if (result.status === 'imported') continue;
    const { crystalId, title } = result.photo;
    lines.push(`${result.status}: ${crystalId} "${title}": ${result.reason}`);
  }
  lines.push(
    `${counts.imported} imported into ${dataDirectory}, ${counts.skipped} skipped, ${counts.failed} failed.`,
  );
  if (counts.failed > 0) lines.push('Run the command again to retry the failed photos.');
  return lines.join('\n');
}
