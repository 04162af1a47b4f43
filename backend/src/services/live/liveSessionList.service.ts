import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { liveSessions, type LiveSessionRow } from '../../models/liveSession.model.ts';
import {
  createCursorCondition,
  createPage,
  createPageLimit,
  FIRST_PAGE_CURSOR,
} from '../../utils/pagination.ts';
import type { Page } from '../../validators/common.validator.ts';
import type { Cursor } from '../../validators/cursor.validator.ts';
import type {
  LastLiveSession,
  LiveSession,
  NextLiveSession,
  Replay,
} from '../../validators/liveSession.validator.ts';
import { productSummarySchema } from '../../validators/product.validator.ts';
import { getOverdueCutoff, isLiveSessionOpen } from './liveSession.service.ts';
import { listVisibleProductsByIds } from '../products/visibleProduct.service.ts';

const REPLAY_PAGE_SIZE = 10;

const getStatements = memoizeByDatabase((database) => {
  const { id, status, startsAt, replayUrl } = liveSessions;
  return {
    selectUpcoming: database
      .select()
      .from(liveSessions)
      .where(and(isLiveSessionOpen, gt(startsAt, sql.placeholder('overdueCutoff'))))
      // 'live' sorts before 'scheduled'.
      .orderBy(status, startsAt, id)
      .prepare(),
    selectEnded: database
      .select()
      .from(liveSessions)
      .where(eq(status, 'ended'))
      .orderBy(desc(startsAt), desc(id))
      .prepare(),
    selectReplays: database
      .select()
      .from(liveSessions)
      .where(and(eq(status, 'ended'), isNotNull(replayUrl), createCursorCondition(startsAt, id)))
      .orderBy(desc(startsAt), desc(id))
      .limit(createPageLimit(REPLAY_PAGE_SIZE))
      .prepare(),
  };
});

/** Withholds the featured products, so the result is the same for every caller. */
function serializeOpenSession(row: LiveSessionRow): LiveSession {
  return { ...row, featuredProductIds: [] };
}

function serializeEndedSession(
  context: AppContext,
  customerId: string | null,
  row: LiveSessionRow,
): LastLiveSession {
  const featuredProducts = listVisibleProductsByIds(context, customerId, row.featuredProductIds);
  return { ...row, featuredProductIds: featuredProducts.map(({ id }) => id), featuredProducts };
}

function serializeReplay({ featuredProducts: [product], ...session }: LastLiveSession): Replay {
  const coverProduct = product ? productSummarySchema.parse(product) : null;
  return { ...session, replayUrl: session.replayUrl!, coverProduct };
}

/** Lists every session that has not ended: those that staff started, then the rest by `startsAt`. */
export function listUpcomingLiveSessions(context: AppContext): LiveSession[] {
  return getStatements(context.database)
    .selectUpcoming.all({ overdueCutoff: getOverdueCutoff(context.getNow()) })
    .map(serializeOpenSession);
}

export function getNextLiveSession(context: AppContext): NextLiveSession | null {
  const now = context.getNow();
  const { selectUpcoming } = getStatements(context.database);
  const row = selectUpcoming.get({ overdueCutoff: getOverdueCutoff(now) });
  return row ? { ...serializeOpenSession(row), serverTime: now.toISOString() } : null;
}

export function getLastLiveSession(
  context: AppContext,
  customerId: string | null,
): LastLiveSession | null {
  const row = getStatements(context.database).selectEnded.get();
  return row ? serializeEndedSession(context, customerId, row) : null;
}

export function listReplays(
  context: AppContext,
  customerId: string | null,
  cursor: Cursor = FIRST_PAGE_CURSOR,
): Page<Replay> {
  return createPage(getStatements(context.database).selectReplays.all({ ...cursor }), {
    pageSize: REPLAY_PAGE_SIZE,
    getSortKey: (row) => [row.startsAt, row.id],
    serializeRow: (row) => serializeReplay(serializeEndedSession(context, customerId, row)),
  });
}
