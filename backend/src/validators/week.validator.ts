import { z } from 'zod';

export const shopWeekSchema = z
  .object({
    weekKey: z.string().describe('The ISO week, such as 2026-W53.'),
    firstDate: z.iso.date().describe('Monday.'),
    lastDate: z.iso.date().describe('Sunday.'),
    startsAt: z.iso.datetime(),
    closesAt: z.iso.datetime().describe('Exclusive: the start of the next week.'),
  })
  .meta({ id: 'ShopWeek', description: 'An ISO week in Europe/London.' });
