import type { AxiosInstance } from 'axios';
import type { RegisterDeviceApiArg } from '@/api/generated/endpoints';

export type DeviceRegistration = { installationId: string } & RegisterDeviceApiArg['body'];

/** With no push vendor there is no token to obtain, so a device registers with our own server. */
export async function sendDeviceRegistration(
  httpClient: AxiosInstance,
  { installationId, ...body }: DeviceRegistration,
): Promise<void> {
  await httpClient.put(`/devices/${installationId}`, body);
}
