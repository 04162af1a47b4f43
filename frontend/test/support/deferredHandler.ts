/** Returns a fake API handler that answers only when the test calls `sendResponse`. */
export function createDeferredHandler() {
  let reportRequest;
  let sendResponse;
  const requestPromise = new Promise((resolve) => (reportRequest = resolve));
  const responsePromise = new Promise((resolve) => (sendResponse = resolve));

  function handleRequest() {
    reportRequest();
    return responsePromise;
  }

  return Object.assign(handleRequest, { sendResponse, waitForRequest: () => requestPromise });
}
