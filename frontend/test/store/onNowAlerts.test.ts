import { setDeviceTime } from '../support/deviceClock';
import { createLiveDevice, launchStore, runHeadlessSync } from '../support/liveDevice';
import { buildLiveSession, createTimestamp } from '../support/liveFactories';

/** A session is scheduled for 19:00, so its reminder is due at 18:30. Staff start it at `clockTime`. */
async function startSessionAt(clockTime, settings = { liveReminders: true }) {
  const device = await createLiveDevice({ settings });
  await runHeadlessSync(device);
  const startsAt = createTimestamp(clockTime);
  setDeviceTime(startsAt);
  device.pushGateway.deliverDueReminders();
  device.serverState.sessions = [buildLiveSession({ status: 'live', startsAt })];
  return device;
}

function listDeliveredTitles({ pushGateway }) {
  return pushGateway.deliveredNotifications.map(({ title }) => title);
}

it('announces once a session that started before its reminder was due', async () => {
  const device = await startSessionAt('18:20');

  await runHeadlessSync(device);
  await runHeadlessSync(device);

  expect(listDeliveredTitles(device)).toEqual(['A live sale is on now']);
});

it('does not announce a session whose reminder has fired', async () => {
  const device = await startSessionAt('19:02');

  await runHeadlessSync(device);

  expect(listDeliveredTitles(device)).toEqual(['Live sale starts at 7 pm']);
});

it('does not announce a session while reminders are off', async () => {
  const device = await startSessionAt('18:20', { liveReminders: false });

  await launchStore(device);

  expect(listDeliveredTitles(device)).toEqual([]);
});
