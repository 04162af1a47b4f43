import path from 'node:path';
import { z } from 'zod';
import { openDataDirectory } from '../config/context.ts';
import { runTransaction } from '../config/database.ts';
import {
  photoImportEnvironmentSchema,
  type PhotoImportEnvironment,
} from '../config/photoImportEnvironment.ts';
import { CommonsError, createCommonsClient } from '../services/guide/commonsClient.service.ts';
import { importCommonsPhotos } from '../services/guide/commonsPhotoImport.service.ts';
import { loadCrystalContent, readCrystalFiles } from '../services/guide/crystalContent.service.ts';
import { readPhotoManifest } from '../services/guide/photoManifest.service.ts';
import { createProgressReporter, formatImportSummary } from './photoImportOutput.ts';

/** Resolves to the process exit code. */
async function runImport(environment: PhotoImportEnvironment): Promise<number> {
  const dataDirectory = path.resolve(environment.DATA_DIRECTORY);
  const context = openDataDirectory(dataDirectory);
  // The download order needs popularity tiers, and the server may never have started here.
  runTransaction(context.database, () => loadCrystalContent(context, readCrystalFiles()));

  const { reportProgress, reportPause, stopProgress } = createProgressReporter();
  const client = createCommonsClient({
    apiUrl: environment.COMMONS_API_URL,
    contact: environment.PHOTO_IMPORT_CONTACT,
    onPause: reportPause,
  });
  try {
    const results = await importCommonsPhotos(context, {
      manifest: readPhotoManifest(),
      client,
      onProgress: reportProgress,
    }).finally(stopProgress);
    console.log(formatImportSummary(results, dataDirectory));
    return results.some((result) => result.status === 'failed') ? 1 : 0;
  } catch (error) {
    if (!(error instanceof CommonsError)) throw error;
    console.error(`Photo import stopped: ${error.message}. Run the command again to resume.`);
    return 1;
  } finally {
    context.database.$client.close();
  }
}

const environmentResult = photoImportEnvironmentSchema.safeParse(process.env);
if (environmentResult.success) {
  process.exitCode = await runImport(environmentResult.data);
} else {
  console.error(`Invalid environment variables:\n${z.prettifyError(environmentResult.error)}`);
  process.exitCode = 1;
}
