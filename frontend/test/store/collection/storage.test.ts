import { selectRecoveredDrafts } from '@/store/collection/draftSlice';
import { saveDraft } from '@/store/collection/draftThunks';
import { selectPhotoUri } from '@/store/collection/photoSlice';
import { selectStockAlertCrystalIds } from '@/store/collection/wishlistSlice';
import {
  addToWishlist,
  removeFromWishlist,
  setStockAlert,
} from '@/store/collection/wishlistThunks';
import {
  buildItemFields,
  createPhotoUri,
  getPhotoIds,
} from '@/test/support/collection/collectionFactory';
import { createTestDevice } from '@/test/support/collection/TestDevice';
import { startFakeApiServer } from '@/test/support/fakeApiServer';
import { createItemDraft } from '@/utils/collection/itemForm';

let device;

beforeEach(async () => {
  device = await createTestDevice(await startFakeApiServer());
});

function storeDraft(itemId, { isPickerOpen = false, ...fields } = {}) {
  return device.store.dispatch(
    saveDraft({ ...createItemDraft(itemId, buildItemFields(fields)), isPickerOpen }),
  );
}

describe('photo files', () => {
  it('resolves a photo after an update moves the app’s container', async () => {
    await device.addItem({ photos: ['front'] });
    const [photoId] = getPhotoIds('front');

    device.services.photoStore.directoryUri = 'file:///moved';
    await device.restart();

    expect(selectPhotoUri(device.store.getState(), photoId)).toBe(`file:///moved/${photoId}.jpg`);
  });

  it('deletes only the files that no item lists', async () => {
    await device.addItem({ photos: ['shared'] });
    await device.deleteItem(await device.addItem({ photos: ['shared', 'unshared'] }));

    await device.restart();

    expect(device.getStoredPhotoIds()).toEqual(getPhotoIds('shared'));
  });

  it('keeps the files of an unsaved draft', async () => {
    await storeDraft('new-item', { photoIds: await device.importPhotos(['front']) });

    await device.restart();

    expect(device.getStoredPhotoIds()).toEqual(getPhotoIds('front'));
  });
});

describe('drafts', () => {
  it('gives a pending photo to the draft that opened the camera, for every later launch', async () => {
    await storeDraft('camera-draft', { isPickerOpen: true });
    await storeDraft('other-draft');
    device.services.photoPicker.getPendingPhotoUris.mockResolvedValueOnce([
      createPhotoUri('front'),
    ]);

    await device.restart();
    await device.restart();

    expect(selectRecoveredDrafts(device.store.getState())).toMatchObject([
      { itemId: 'camera-draft', values: { photoIds: getPhotoIds('front') } },
      { itemId: 'other-draft', values: { photoIds: [] } },
    ]);
  });

  it('deletes a draft with its item', async () => {
    const id = await device.addItem();
    await storeDraft(id);

    await device.deleteItem(id);
    await device.restart();

    expect(selectRecoveredDrafts(device.store.getState())).toEqual([]);
  });
});

describe('wishlist', () => {
  const getAlertCrystalIds = () => selectStockAlertCrystalIds(device.store.getState());

  beforeEach(async () => {
    await device.store.dispatch(addToWishlist('amethyst'));
    await device.store.dispatch(setStockAlert('amethyst', true));
  });

  it('keeps a stock alert after a restart', async () => {
    await device.restart();

    expect(getAlertCrystalIds()).toEqual(['amethyst']);
  });

  it('keeps a stock alert when its crystal is added again', async () => {
    await device.store.dispatch(addToWishlist('amethyst'));

    expect(getAlertCrystalIds()).toEqual(['amethyst']);
  });

  it('ends a stock alert when its crystal is removed', async () => {
    await device.store.dispatch(removeFromWishlist('amethyst'));

    expect(getAlertCrystalIds()).toEqual([]);
  });
});
