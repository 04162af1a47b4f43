import { z } from 'zod';

export const nameReportResolutionSchema = z.enum(['hidden', 'dismissed']);
export type NameReportResolution = z.infer<typeof nameReportResolutionSchema>;

export type NameReportStatus = 'open' | NameReportResolution;
