import { createApp } from '@/createApp';
import { createLiveDevice, listReminderTimes } from '../support/liveDevice';

it('defines a background task that works without rendering the app', async () => {
  const device = await createLiveDevice({ settings: { fullMoonReminder: true } });
  createApp(device.services);

  await device.services.backgroundTask.runHandler();

  expect(await listReminderTimes(device)).toContain('2027-01-22T18:00:00.000Z');
});
