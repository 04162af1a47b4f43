import { restartApp } from '@/test/support/renderApp';
import { screen } from '@testing-library/react-native';
import { readLaunchCrystals } from '@/test/support/launchCatalogue';
import { renderGuide } from '@/test/support/renderGuide';

/** Handlers under which no route ever responds. */
const UNRESPONSIVE_HANDLERS = new Proxy({}, { get: () => () => new Promise(() => undefined) });

it('launches to a screenful of the cached guide without any response', async () => {
  const app = await renderGuide(readLaunchCrystals());
  app.fakeApi.handlers = UNRESPONSIVE_HANDLERS;

  await restartApp(app);

  const rowCount = screen.getAllByRole('link').length;
  expect(rowCount).toBeGreaterThan(5);
  expect(rowCount).toBeLessThan(20);
});
