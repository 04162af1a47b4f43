import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { getAdapter } from 'axios';
import { signIn, signOut } from '@/store/account/sessionThunks';
import { selectCollectionRecords, selectTransfer } from '@/store/collection/backupSlice';
import { selectCollectionItems } from '@/store/collection/collectionSlice';
import { deleteCollectionItem, saveCollectionItem } from '@/store/collection/collectionThunks';
import { selectUndownloadedPhotoIds } from '@/store/collection/photoSlice';
import { deleteUnusedPhotos, importPhoto } from '@/store/collection/photoThunks';
import { startTransfer } from '@/store/collection/transferThunks';
import { selectWishlistItems } from '@/store/collection/wishlistSlice';
import { loadStoredState } from '@/store/startup';
import { EMPTY_ITEM_FIELDS, getItemFields } from '@/utils/collection/itemChanges';
import { TEST_PASSWORD } from '../../../../backend/dev/testLogins';
import { createTestServices } from '../testServices';
import { createTestStore } from '../testStore';
import { buildItemFields, createPhotoUri } from './collectionFactory';

/** Successive stores of one device share its SQL connection, so their writes must not overlap. */
export function waitForQueuedWrites() {
  return setImmediate();
}

/** One installation of the app, driven through its store. `photos` options take photo labels. */
class TestDevice {
  /** Replace it to observe, delay or fail requests under /backup. */
  interceptRequest = (_route, sendRequest) => sendRequest();
  requestRoutes = [];

  constructor(services) {
    this.services = services;
  }

  async restart() {
    await waitForQueuedWrites();
    this.store = createTestStore(this.services);
    this.httpClient = this.store.dispatch((_dispatch, _getState, { httpClient }) => httpClient);
    this.httpClient.defaults.adapter = (config) => {
      const sendRequest = () => getAdapter('http')(config);
      if (!config.url.startsWith('/backup')) return sendRequest();
      const route = `${config.method.toUpperCase()} ${config.url}`;
      this.requestRoutes.push(route);
      return this.interceptRequest(route, sendRequest, config);
    };
    await this.store.dispatch(loadStoredState());
    await this.store.dispatch(deleteUnusedPhotos());
  }

  /** Handles the next request whose route starts with `routePrefix`, after `skipCount` of them. */
  interceptOnce(routePrefix, handleRequest, skipCount = 0) {
    let matchCount = 0;
    this.interceptRequest = async (route, sendRequest, config) =>
      route.startsWith(routePrefix) && matchCount++ === skipCount
        ? handleRequest(sendRequest, config)
        : sendRequest();
  }

  countRequests(route) {
    return this.requestRoutes.filter((requestRoute) => requestRoute === route).length;
  }

  async signIn({ email }) {
    await this.store.dispatch(signOut());
    await this.store.dispatch(signIn({ email, password: TEST_PASSWORD }));
  }

  importPhotos(labels) {
    return Promise.all(
      labels.map((label) => this.store.dispatch(importPhoto(createPhotoUri(label)))),
    );
  }

  async addItem({ id = randomUUID(), photos = [], ...fields } = {}) {
    const photoIds = await this.importPhotos(photos);
    await this.store.dispatch(
      saveCollectionItem(id, EMPTY_ITEM_FIELDS, buildItemFields({ photoIds, ...fields })),
    );
    return id;
  }

  async editItem(id, { addedPhotos = [], ...changes }) {
    const fields = getItemFields(this.getItem(id));
    const photoIds = [...fields.photoIds, ...(await this.importPhotos(addedPhotos))];
    await this.store.dispatch(saveCollectionItem(id, fields, { ...fields, photoIds, ...changes }));
  }

  deleteItem(id) {
    return this.store.dispatch(deleteCollectionItem(id));
  }

  /** Resolves to the transfer's final state, which is null after a success. */
  async runTransfer(kind, options) {
    await this.store.dispatch(startTransfer(kind, options));
    return selectTransfer(this.store.getState());
  }

  runBackup = (options) => this.runTransfer('backup', options);
  runRestore = (options) => this.runTransfer('restore', options);
  getItems = () => selectCollectionItems(this.store.getState());
  getItem = (id) => this.getItems().find((item) => item.id === id);
  getWishlist = () => selectWishlistItems(this.store.getState());
  getStoredPhotoIds = () => [...this.services.photoStore.contentsById.keys()];

  /** Returns everything on which two synchronised devices agree. */
  getContent() {
    const { items, wishlist } = selectCollectionRecords(this.store.getState());
    const indexRecords = (records, keyName) =>
      Object.fromEntries(records.map(({ backedUpAt, ...record }) => [record[keyName], record]));
    return {
      items: indexRecords(items, 'id'),
      wishlist: indexRecords(wishlist, 'crystalId'),
      undownloadedPhotoIds: selectUndownloadedPhotoIds(this.store.getState()),
    };
  }
}

/** Installs the app against `server`, and signs `customer` in if one is given. */
export async function createTestDevice(server, customer) {
  const device = new TestDevice(await createTestServices(server));
  await device.restart();
  if (customer) await device.signIn(customer);
  return device;
}
