import { Directory, File, Paths } from 'expo-file-system';
import { computePhotoId, encodePhoto } from './photoEncoding';
import { generateUuid } from './uuid';

const DIRECTORY_NAME = 'collection-photos';
const PHOTO_FILE_PATTERN = /^([0-9a-f]{64})\.jpg$/;

export interface StoredPhoto {
  id: string;
  /** Valid for this launch only, because an iOS update moves the app's container. */
  uri: string;
}

/** The collection's photo files, each named by its id. */
export interface PhotoStore {
  listPhotos(): Promise<StoredPhoto[]>;
  /** Stores a re-encoded copy of a picked image. Its id is the checksum of that copy. */
  importPhoto(sourceUri: string): Promise<StoredPhoto>;
  /** Stores all of `content` or, if interrupted, nothing. */
  writePhoto(id: string, content: Uint8Array<ArrayBuffer>): Promise<StoredPhoto>;
  deletePhoto(id: string): Promise<void>;
  /** Returns the value that uploads the photo when appended to a FormData. */
  createUploadPart(id: string): Promise<Blob>;
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getPhotoFile(id: string): File {
  return new File(getPhotoDirectory(), `${id}.jpg`);
}

async function moveIntoStore(temporaryFile: File, id: string): Promise<StoredPhoto> {
  getPhotoDirectory().create({ idempotent: true });
  const file = getPhotoFile(id);
  // Overwriting deletes the destination first, which would put another item's photo at risk.
  if (file.exists) temporaryFile.delete();
  else await temporaryFile.move(file);
  return { id, uri: file.uri };
}

export const expoPhotoStore: PhotoStore = {
  async listPhotos() {
    const directory = getPhotoDirectory();
    if (!directory.exists) return [];
    return directory.list().flatMap(({ name, uri }) => {
      const id = PHOTO_FILE_PATTERN.exec(name)?.[1];
      return id ? { id, uri } : [];
    });
  },
  async importPhoto(sourceUri) {
    const temporaryFile = new File(await encodePhoto(sourceUri));
    return moveIntoStore(temporaryFile, await computePhotoId(await temporaryFile.bytes()));
  },
  async writePhoto(id, content) {
    const temporaryFile = new File(Paths.cache, `${generateUuid()}.jpg`);
    temporaryFile.create();
    temporaryFile.write(content);
    return moveIntoStore(temporaryFile, id);
  },
  deletePhoto: async (id) => getPhotoFile(id).delete(),
  async createUploadPart(id) {
    const { uri, name } = getPhotoFile(id);
    // React Native's FormData streams a file from this descriptor, which the DOM types omit.
    return { uri, name, type: 'image/jpeg' } as unknown as Blob;
  },
};
