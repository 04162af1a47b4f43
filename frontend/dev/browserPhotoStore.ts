import { computePhotoId, encodePhoto } from '@/services/photoEncoding';
import type { PhotoStore, StoredPhoto } from '@/services/photoStore';

function openPhotoCache(): Promise<Cache> {
  return caches.open('collection-photos');
}

async function readPhotoBlob(id: string): Promise<Blob> {
  const response = await (await openPhotoCache()).match(`/${id}`);
  if (!response) throw new Error(`photo "${id}" is not stored`);
  return response.blob();
}

async function getStoredPhoto(id: string): Promise<StoredPhoto> {
  return { id, uri: URL.createObjectURL(await readPhotoBlob(id)) };
}

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export const browserPhotoStore: PhotoStore = {
  async listPhotos() {
    const requests = await (await openPhotoCache()).keys();
    return Promise.all(requests.map(({ url }) => getStoredPhoto(new URL(url).pathname.slice(1))));
  },
  async importPhoto(sourceUri) {
    const response = await fetch(await encodePhoto(sourceUri));
    const content = new Uint8Array(await response.arrayBuffer());
    return browserPhotoStore.writePhoto(await computePhotoId(content), content);
  },
  async writePhoto(id, content) {
    const response = new Response(content, { headers: { 'content-type': 'image/jpeg' } });
    await (await openPhotoCache()).put(`/${id}`, response);
    return getStoredPhoto(id);
  },
  async deletePhoto(id) {
    await (await openPhotoCache()).delete(`/${id}`);
  },
  createUploadPart: readPhotoBlob,
};
