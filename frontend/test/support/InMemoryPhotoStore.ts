import { Blob } from 'node:buffer';
import { hash } from 'node:crypto';

/** Imports data URIs, such as those of `createPhotoUri`, without re-encoding them. */
export class InMemoryPhotoStore {
  contentsById = new Map();
  directoryUri = 'file:///container/photos';

  getStoredPhoto(id) {
    return { id, uri: `${this.directoryUri}/${id}.jpg` };
  }

  async listPhotos() {
    return [...this.contentsById.keys()].map((id) => this.getStoredPhoto(id));
  }

  async importPhoto(sourceUri) {
    const [, base64Content] = sourceUri.split(';base64,');
    if (!base64Content) throw new Error(`sourceUri "${sourceUri}" is not a base64 data URI`);
    const content = Buffer.from(base64Content, 'base64');
    return this.writePhoto(hash('sha256', content), content);
  }

  async writePhoto(id, content) {
    this.contentsById.set(id, content);
    return this.getStoredPhoto(id);
  }

  async deletePhoto(id) {
    this.contentsById.delete(id);
  }

  async createUploadPart(id) {
    return new Blob([this.contentsById.get(id)]);
  }
}
