/**
 * Simulates the end of the app's process: the writes in progress finish, and later ones never run.
 * Otherwise `store` would share its connection with the store of the restarted app.
 */
export function stopStore(store) {
  return store.dispatch((_dispatch, _getState, { database }) => {
    const lastTransaction = database.runTransaction(async () => undefined);
    database.runTransaction = () => new Promise(() => undefined);
    return lastTransaction;
  });
}
