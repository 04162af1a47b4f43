import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';
import type { AppContext } from '../../src/config/context.ts';
import { updateLiveReservation } from '../../src/services/live/liveReservation.service.ts';
import { recordLiveReservation } from '../../src/services/live/liveReservationStaff.service.ts';
import {
  endLiveSession,
  scheduleLiveSession,
} from '../../src/services/live/liveSession.service.ts';
import { IN_SHOP_TIME_ZONE } from '../../src/utils/shopTime.ts';
import { TEST_CUSTOMERS, TEST_LIVE_RESERVATION_CODE } from '../testLogins.ts';
import { createPastContext } from './pastContext.ts';

const CHANNEL_URL = 'https://video.example/fernstone';
const START_HOUR = 19;

interface EndedSession {
  title: string;
  ageDays: number;
  durationMinutes: number;
  featuredProductIds: string[];
}

const LAST_SESSION: EndedSession = {
  title: 'The collector’s cabinet',
  ageDays: 1,
  durationMinutes: 100,
  featuredProductIds: [
    'azurite-rosette',
    'larimar-slice',
    'herkimer-diamond',
    'purple-fluorite-cubes',
    'rainbow-bismuth-tower',
    'emerald-on-calcite',
    'whitby-ammonite',
    'boulder-opal-cabochon',
  ],
};

const EARLIER_SESSIONS: EndedSession[] = [
  {
    title: 'Opening the South American crate',
    ageDays: 8,
    durationMinutes: 135,
    featuredProductIds: ['amethyst-cluster', 'natural-citrine-twin', 'rhodochrosite-slice'],
  },
  {
    title: 'Pocket stones under £10',
    ageDays: 15,
    durationMinutes: 48,
    featuredProductIds: [
      'tigers-eye-tumble',
      'moonstone-tumble',
      'carnelian-tumble',
      'desert-rose',
    ],
  },
  {
    title: 'An evening of Indian minerals',
    ageDays: 22,
    durationMinutes: 85,
    featuredProductIds: ['cavansite-on-stilbite', 'apophyllite-cluster', 'scolecite-spray'],
  },
];

/** Returns `START_HOUR` in the shop's time zone, `dayOffset` days from today. */
function getStartTime(context: AppContext, dayOffset: number): Date {
  const today = startOfDay(context.getNow(), IN_SHOP_TIME_ZONE);
  return new Date(setHours(addDays(today, dayOffset), START_HOUR));
}

function seedScheduledSession(context: AppContext, title: string, startTime: Date): void {
  const watchUrl = `${CHANNEL_URL}/live`;
  scheduleLiveSession(context, { title, startsAt: startTime.toISOString(), watchUrl });
}

/** Returns the session id. */
function seedEndedSession(
  context: AppContext,
  { ageDays, durationMinutes, ...session }: EndedSession,
): string {
  const startTime = getStartTime(context, -ageDays);
  const endContext = createPastContext(context, addMinutes(startTime, durationMinutes));
  const { id } = scheduleLiveSession(endContext, {
    ...session,
    startsAt: startTime.toISOString(),
    replayUrl: `${CHANNEL_URL}/replays/${ageDays}`,
  });
  return endLiveSession(endContext, id).id;
}

function seedLiveReservations(context: AppContext, liveSessionId: string): void {
  recordLiveReservation(context, {
    liveSessionId,
    customerId: TEST_CUSTOMERS.rowan.id,
    chatHandle: 'rowan.collects',
    product: { id: 'purple-fluorite-cubes' },
    qty: 1,
    unitPriceMinor: 3800,
  });
  const unassignedReservation = recordLiveReservation(context, {
    liveSessionId,
    chatHandle: 'moss.and.moon',
    product: { id: 'peach-stilbite-bow-tie' },
    qty: 1,
    unitPriceMinor: 1200,
  });
  updateLiveReservation(context, unassignedReservation.id, { code: TEST_LIVE_RESERVATION_CODE });
}

export function seedLiveSessions(context: AppContext): void {
  const now = context.getNow();
  seedScheduledSession(context, 'Flash & fire: labradorite night', addHours(now, 2));
  seedScheduledSession(context, 'Agates, sliced and whole', getStartTime(context, 3));
  seedScheduledSession(context, 'Fossils of the Yorkshire coast', getStartTime(context, 7));
  seedScheduledSession(context, 'Last of the shelf', getStartTime(context, 14));

  for (const session of EARLIER_SESSIONS) seedEndedSession(context, session);
  const lastSessionId = seedEndedSession(context, LAST_SESSION);
  // A reservation recorded after its session gets the full period, so 22 hours always remain.
  seedLiveReservations(createPastContext(context, subHours(now, 2)), lastSessionId);
}
