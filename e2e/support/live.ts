export async function fetchNextSession(backend) {
  const response = await fetch(`${backend.apiBaseUrl}/live/next`);
  return response.json();
}

/** Returns the time on the countdown, in seconds. */
export async function readCountdownSeconds(page) {
  const text = await page.getByRole('timer').innerText();
  const [days, hours, minutes, seconds] = text.match(/\d+/g).map(Number);
  return ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
}

/**
 * Installs a page clock that a test can move, and makes the server report the same time. Otherwise
 * the app would treat the moved clock as wrong and correct for it.
 */
export async function installSharedClock(page, getNextSession) {
  await page.clock.install();
  await page.route('**/live/next', async (route) => {
    const session = await getNextSession();
    const serverTime = await page.evaluate(() => new Date().toISOString());
    await route.fulfill({ body: JSON.stringify(session && { ...session, serverTime }) });
  });
}
