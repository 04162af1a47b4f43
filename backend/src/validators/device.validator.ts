import { z } from 'zod';
import { crystalIdSchema } from './crystal.validator.ts';

const MAX_SUBSCRIPTION_COUNT = 1000;

export const deviceParamsSchema = z.object({ id: z.uuid() });

export const deviceRegistrationSchema = z.object({
  crystalIds: z.array(crystalIdSchema).max(MAX_SUBSCRIPTION_COUNT),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
