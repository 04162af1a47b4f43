import { configureStore } from '@reduxjs/toolkit';
import { createSerialQueue } from '@/store/serialQueue';

function createEmptyStore() {
  return configureStore({
    reducer: () => ({}),
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: {} } }),
  });
}

it('starts a thunk after the previous one has finished', async () => {
  const enqueueThunk = createSerialQueue();
  const store = createEmptyStore();
  const events = [];

  store.dispatch(enqueueThunk(async () => events.push(await Promise.resolve('first'))));
  await store.dispatch(enqueueThunk(async () => events.push('second')));

  expect(events).toEqual(['first', 'second']);
});

it('does not delay a thunk for another store', async () => {
  const enqueueThunk = createSerialQueue();
  createEmptyStore().dispatch(enqueueThunk(() => new Promise(() => {})));

  expect(await createEmptyStore().dispatch(enqueueThunk(async () => 'result'))).toBe('result');
});
