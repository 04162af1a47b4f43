import { saveBirthDate, syncBirthDate } from '@/store/account/birthDateThunks';
import { deleteCustomerData } from '@/store/account/dataDeletionThunks';
import { signIn, signOut } from '@/store/account/sessionThunks';
import { selectSettings } from '@/store/settingsSlice';
import { startApp } from '@/store/startup';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { FakeResponse, startFakeApiServer } from '@/test/support/fakeApiServer';
import { buildCustomer, buildSignInResponse } from '@/test/support/session';
import { stopStore } from '@/test/support/stopStore';
import { createTestServices } from '@/test/support/testServices';
import { createTestStore } from '@/test/support/testStore';

const BIRTH_DATE = '1990-06-15';

let customers;
let fakeApi;
let services;
let store;

async function dispatchAndSync(thunk) {
  await store.dispatch(thunk);
  await store.dispatch(syncBirthDate());
}

function launchApp() {
  store = createTestStore(services);
  return dispatchAndSync(startApp());
}

async function switchAccount(customerId) {
  await store.dispatch(signOut());
  await dispatchAndSync(signIn({ email: customerId, password: 'password' }));
}

const enterBirthDate = (birthDate = BIRTH_DATE) => dispatchAndSync(saveBirthDate(birthDate));
const getDisplayedBirthDate = () => selectSettings(store.getState()).birthDate;

async function enterBirthDateOffline() {
  const handleUpdate = fakeApi.handlers['PATCH /me'];
  fakeApi.handlers['PATCH /me'] = new FakeResponse(502, 'Bad Gateway');
  await enterBirthDate();
  fakeApi.handlers['PATCH /me'] = handleUpdate;
}

beforeEach(async () => {
  customers = { rowan: buildCustomer({ id: 'rowan' }), isla: buildCustomer({ id: 'isla' }) };
  const getCaller = ({ headers }) => customers[headers.authorization.replace('Bearer access-', '')];
  fakeApi = await startFakeApiServer({
    'POST /auth/login': ({ body }) => buildSignInResponse(customers[body.email]),
    'GET /me': getCaller,
    'PATCH /me': (request) => Object.assign(getCaller(request), request.body),
    'DELETE /me/data': (request) => {
      getCaller(request).birthDate = null;
      return new FakeResponse(204);
    },
  });
  services = await createTestServices(fakeApi);
  await launchApp();
});

it('downloads the account’s date at sign-in', async () => {
  customers.rowan.birthDate = BIRTH_DATE;

  await switchAccount('rowan');

  expect(getDisplayedBirthDate()).toBe(BIRTH_DATE);
});

it('keeps a guest’s date on the device without uploading it', async () => {
  await enterBirthDate();

  await switchAccount('rowan');

  expect(getDisplayedBirthDate()).toBe(BIRTH_DATE);
  expect(customers.rowan.birthDate).toBeNull();
});

describe('while signed in', () => {
  beforeEach(() => switchAccount('rowan'));

  it('uploads an entered date', async () => {
    await enterBirthDate();

    expect(customers.rowan.birthDate).toBe(BIRTH_DATE);
  });

  it('uploads a removal', async () => {
    await enterBirthDate();

    await enterBirthDate(null);

    expect(customers.rowan.birthDate).toBeNull();
  });

  it('uploads an offline edit after a restart', async () => {
    await enterBirthDateOffline();

    await stopStore(store);
    await launchApp();

    expect(customers.rowan.birthDate).toBe(BIRTH_DATE);
  });

  it('keeps an edit made during a download', async () => {
    const download = createDeferredHandler();
    const handleGet = fakeApi.handlers['GET /me'];
    fakeApi.handlers['GET /me'] = download;
    store.dispatch(syncBirthDate());
    await download.waitForRequest();
    fakeApi.handlers['GET /me'] = handleGet;

    const edit = enterBirthDate();
    download.sendResponse(buildCustomer({ birthDate: '1970-01-01' }));
    await edit;

    expect(getDisplayedBirthDate()).toBe(BIRTH_DATE);
  });

  it('does not show the date to the next account', async () => {
    await enterBirthDate();

    await switchAccount('isla');

    expect(getDisplayedBirthDate()).toBeNull();
  });

  it('uploads an offline edit only to the account that made it', async () => {
    await enterBirthDateOffline();

    await switchAccount('isla');
    await switchAccount('rowan');

    expect(customers).toMatchObject({
      isla: { birthDate: null },
      rowan: { birthDate: BIRTH_DATE },
    });
  });

  it('discards an offline edit when the data is deleted', async () => {
    await enterBirthDateOffline();

    await dispatchAndSync(deleteCustomerData());

    expect([customers.rowan.birthDate, getDisplayedBirthDate()]).toEqual([null, null]);
  });

  it('follows a deletion made on another device', async () => {
    await enterBirthDate();
    customers.rowan.birthDate = null;

    await dispatchAndSync(syncBirthDate());

    expect([customers.rowan.birthDate, getDisplayedBirthDate()]).toEqual([null, null]);
  });
});
