import { addDays } from 'date-fns/addDays';
import { backupJobs } from '../../../src/jobs/backup.jobs.ts';
import { createCustomer } from '../../support/customerFactory.ts';
import { buildJpeg } from '../../support/imageFactory.ts';
import { startTestServer } from '../../support/testServer.ts';

/** Returns the backup API of a new customer. Each call has a fresh token, so the clock may move. */
export function createBackupClient({ context, createCustomerClient }) {
  const customer = createCustomer(context);
  const createAgent = () => createCustomerClient(customer);
  const uploadPhoto = (content, query = {}) =>
    createAgent().post('/backup/photos').query(query).attach('photo', content, 'photo.jpg');
  return {
    customer,
    createAgent,
    uploadPhoto,
    createPhoto: async (background = 'purple') =>
      (await uploadPhoto(await buildJpeg({ background })).expect(200)).body.id,
    downloadPhoto: (photoId) => createAgent().get(`/backup/photos/${photoId}`),
    findMissingPhotoIds: async (photoIds) =>
      (await createAgent().post('/backup/photos/missing').send({ photoIds })).body.photoIds,
    sendChanges: ({ items = [], wishlist = [] }) =>
      createAgent().put('/backup/collection').send({ items, wishlist }),
    getBackup: async (cursor) => (await createAgent().get('/backup').query({ cursor })).body,
    getSummary: async () => (await createAgent().get('/backup/summary')).body,
  };
}

export async function startBackupServer(context) {
  const server = await startTestServer(context);
  return { ...server, client: createBackupClient(server) };
}

export async function runCleanup(context, { afterDays = 0 } = {}) {
  context.setNow(addDays(context.getNow(), afterDays));
  for (const job of backupJobs) await job.run(context, new AbortController().signal);
}

/** Makes the next call of a media storage method run `task` before it does its own work. */
export function runBeforeNextCall(mediaStorage, methodName, task) {
  const method = mediaStorage[methodName];
  mediaStorage[methodName] = async (...args) => {
    mediaStorage[methodName] = method;
    await task();
    return mediaStorage[methodName](...args);
  };
}
