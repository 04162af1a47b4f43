import { renderCollection } from '@/test/support/collection/renderCollection';
import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhotoUri, getPhotoIds } from '@/test/support/collection/collectionFactory';
import { pressButton } from '@/test/support/pressButton';

function openForm() {
  return renderCollection({ location: '/collection/edit?customName=Geode' });
}

async function choosePhotos({ photoPicker }, uris) {
  photoPicker.choosePhotos.mockResolvedValueOnce(uris);
  await pressButton('Choose photos');
}

async function savePhotoIds({ getItems }) {
  await pressButton('Save');
  await screen.findByText('Added to your collection');
  return getItems()[0].photoIds;
}

it('saves a photo from the camera', async () => {
  const app = await openForm();
  app.services.photoPicker.takePhoto.mockResolvedValue([createPhotoUri('front')]);

  await pressButton('Take a photo');

  expect(await savePhotoIds(app)).toEqual(getPhotoIds('front'));
});

it('copies a picked photo into permanent storage before the item is saved', async () => {
  const { services } = await openForm();

  await choosePhotos(services, [createPhotoUri('front')]);
  await screen.findByLabelText('Cover photo');

  expect([...services.photoStore.contentsById.keys()]).toEqual(getPhotoIds('front'));
});

it('keeps the first six photos and says so', async () => {
  const app = await openForm();

  await choosePhotos(app.services, [...'abcdefg'].map(createPhotoUri));

  expect(await screen.findByText(/^A piece holds 6 photos/)).toBeOnTheScreen();
  expect(await savePhotoIds(app)).toEqual(getPhotoIds(...'abcdef'));
});

it('adds the other photos when one cannot be read', async () => {
  const app = await openForm();

  await choosePhotos(app.services, ['file:///damaged.heic', createPhotoUri('back')]);

  expect(await screen.findByText(/^We couldn’t add a photo/)).toBeOnTheScreen();
  expect(await savePhotoIds(app)).toEqual(getPhotoIds('back'));
});

it.each([
  ['Remove photo 1', ['back']],
  ['Make photo 2 the cover', ['back', 'front']],
])('applies "%s"', async (buttonName, expectedLabels) => {
  const app = await openForm();
  await choosePhotos(app.services, ['front', 'back'].map(createPhotoUri));
  await screen.findByLabelText('Remove photo 2');

  await pressButton(buttonName);

  expect(await savePhotoIds(app)).toEqual(getPhotoIds(...expectedLabels));
});

it('reopens the form with its photo after the app is killed with the camera open', async () => {
  const id = randomUUID();
  const location = `/collection/edit?id=${id}`;
  const app = await renderCollection({
    location,
    prepareDevice: (device) => device.addItem({ id }),
  });
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Typed first');
  const { photoPicker } = app.services;
  photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Take a photo');
  await waitFor(() => expect(photoPicker.takePhoto).toHaveBeenCalled());
  photoPicker.getPendingPhotoUris.mockResolvedValueOnce([createPhotoUri('front')]);

  await app.restartApp('/');
  await pressButton('Save');
  await screen.findByText('Changes saved');

  expect(app.getItems()).toMatchObject([{ notes: 'Typed first', photoIds: getPhotoIds('front') }]);
});

describe('when camera permission is denied', () => {
  async function denyCameraPermission() {
    const app = await openForm();
    app.services.photoPicker.requestCameraPermission.mockResolvedValue(false);
    await pressButton('Take a photo');
    await screen.findByText(/isn’t allowed to use your camera/);
    return app;
  }

  it('links to Settings', async () => {
    const { services } = await denyCameraPermission();

    await pressButton('Settings');

    expect(services.linkOpener.openSystemSettings).toHaveBeenCalled();
  });

  it('still saves the item', async () => {
    const app = await denyCameraPermission();

    expect(await savePhotoIds(app)).toEqual([]);
  });
});
