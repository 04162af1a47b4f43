import { expect, it } from 'vitest';
import { formatImportSummary } from '../../src/cli/photoImportOutput.ts';
import { photoImportEnvironmentSchema } from '../../src/config/photoImportEnvironment.ts';
import { createDiskContext, runEntryPoint } from '../support/serverProcess.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { startTestServer } from '../support/testServer.ts';
import { startCommonsMock } from './support/commonsMock.ts';

function runImportCommand(mock, dataDirectory = createTemporaryDirectory()) {
  const variables = { COMMONS_API_URL: mock.apiUrl, DATA_DIRECTORY: dataDirectory };
  return runEntryPoint('src/cli/importPhotos.ts', variables);
}

/** Serves only amethyst downloads, so that a run encodes a few images instead of hundreds. */
function startAmethystMock() {
  return startCommonsMock({
    interceptDownload: (request, response, next) =>
      request.params.title.includes('Amethyst') ? next() : response.sendStatus(404),
  });
}

it('adds photos to the catalogue of a running server', async () => {
  const dataDirectory = createTemporaryDirectory();
  const context = createDiskContext(dataDirectory);
  const { guestClient, origin } = await startTestServer(context);
  await guestClient.get('/crystals');

  await runImportCommand(await startAmethystMock(), dataDirectory);

  const { body } = await guestClient.get('/crystals');
  const [photo] = body.items.find((crystal) => crystal.id === 'amethyst').photos;
  const response = await fetch(origin + new URL(photo.url).pathname);
  expect(response.status).toBe(200);
});

it('prints a progress bar and then a summary', async () => {
  const { stdout } = await runImportCommand(await startAmethystMock());

  expect(stdout).toMatch(/█ (\d+)\/\1 photos.*\d+ imported into .+, 0 skipped, \d+ failed\./s);
});

it('prints one line and exits with code 1 when Commons is unreachable', async () => {
  const mock = await startCommonsMock({ interceptQuery: (request) => request.socket.destroy() });

  const result = await runImportCommand(mock);

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Photo import stopped: cannot reach 127\.0\.0\.1.*\n$/),
  });
});

it('names each photo that it did not import, with the reason', () => {
  const photo = { crystalId: 'agate', title: 'Slice' };

  const summary = formatImportSummary(
    [{ status: 'skipped', reason: 'no licence', photo }],
    '/data',
  );

  expect(summary.split('\n')).toEqual([
    'skipped: agate "Slice": no licence',
    '0 imported into /data, 1 skipped, 0 failed.',
  ]);
});

it('rejects a PHOTO_IMPORT_CONTACT that is not a valid header value', () => {
  const { error } = photoImportEnvironmentSchema.safeParse({ PHOTO_IMPORT_CONTACT: 'one\ntwo' });

  expect(error.issues).toMatchObject([{ path: ['PHOTO_IMPORT_CONTACT'] }]);
});
