import { startAdminServer } from './adminServer.ts';

/** The week of TEST_START_TIME. */
export const CURRENT_WEEK_KEY = '2027-W01';
export const NEXT_WEEK_KEY = '2027-W02';

/** As `startAdminServer`. `submitPage` opens a page below /admin/games and presses a button on it. */
export async function startGamesAdminServer() {
  const server = await startAdminServer();
  const submitPage = async (path, label, values) =>
    (await server.browser.open(`/admin/games/${path}`)).submit(label, values);
  return { ...server, submitPage };
}
