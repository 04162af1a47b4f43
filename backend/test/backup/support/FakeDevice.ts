import { getBackupPage, mergeBackup } from '../../../src/services/backup/backup.service.ts';
import {
  findMissingPhotoIds,
  readBackupPhoto,
} from '../../../src/services/backup/backupPhoto.service.ts';
import { storeBackupPhoto } from '../../../src/services/backup/backupPhotoUpload.service.ts';
import { mergeItems, recordItemChange } from '../../../src/utils/backupMerge.ts';
import { buildItem } from './backupFactory.ts';

/** Follows the device's side of docs/backup.md. It holds only the files that its items list. */
export class FakeDevice {
  itemsById = new Map();
  filesByPhotoId = new Map();

  constructor(context, customerId) {
    this.context = context;
    this.customerId = customerId;
  }

  /** Creates the item if it is absent. A deleted item cannot be changed. */
  changeItem(id, clockTime, getChanges) {
    const item = this.itemsById.get(id) ?? buildItem({ id });
    if (item.deletedAt) return;
    const updatedAtMs = Math.max(Date.parse(clockTime), Date.parse(item.updatedAt) + 1);
    const version = { ...item, updatedAt: new Date(updatedAtMs).toISOString() };
    this.itemsById.set(id, recordItemChange({ ...version, ...getChanges(version) }));
    this.#deleteUnlistedFiles();
  }

  async sendItems() {
    const { context, customerId } = this;
    for (const photoId of findMissingPhotoIds(context, customerId, this.listPhotoIds())) {
      await storeBackupPhoto(context, customerId, this.filesByPhotoId.get(photoId), photoId);
    }
    return mergeBackup(context, customerId, { items: [...this.itemsById.values()], wishlist: [] });
  }

  async runBackup() {
    await this.#receiveItems(await this.sendItems());
  }

  async runRestore() {
    await this.#receiveItems(getBackupPage(this.context, this.customerId));
  }

  listPhotoIds() {
    return [...this.itemsById.values()].flatMap(({ photoIds }) => photoIds);
  }

  async #receiveItems({ items }) {
    const { context, customerId, itemsById, filesByPhotoId } = this;
    for (const item of items)
      itemsById.set(item.id, mergeItems(itemsById.get(item.id) ?? item, item));
    for (const photoId of this.listPhotoIds().filter((id) => !filesByPhotoId.has(id))) {
      filesByPhotoId.set(photoId, await readBackupPhoto(context, customerId, photoId));
    }
    this.#deleteUnlistedFiles();
  }

  #deleteUnlistedFiles() {
    const photoIds = this.listPhotoIds();
    this.filesByPhotoId = new Map([...this.filesByPhotoId].filter(([id]) => photoIds.includes(id)));
  }
}
