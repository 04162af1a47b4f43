import type { DailyUsage } from '../../services/staff/shopReport.service.ts';
import type { UsageEventName } from '../../validators/usageEvent.validator.ts';

const MIN_AXIS_MAXIMUM = 10;

export const USAGE_EVENT_LABELS: Record<UsageEventName, string> = {
  app_opened: 'App opens',
  crystal_viewed: 'Crystals viewed',
  guide_filtered: 'Guide filters used',
  live_viewed: 'Live tab visits',
  replay_opened: 'Replays watched',
  product_viewed: 'Pieces viewed',
  basket_line_added: 'Added to basket',
  checkout_started: 'Checkouts started',
  collection_item_saved: 'Collection saves',
  wishlist_item_added: 'Added to wishlist',
  backup_completed: 'Backups made',
  daily_card_drawn: 'Daily cards drawn',
  quiz_finished: 'Quizzes finished',
  crystal_finder_finished: 'Find your crystal results',
  card_shared: 'Cards shared',
};

interface UsageChart {
  days: DailyUsage[];
  totalCount: number;
  axisMaximum: number;
}

/** Rounds up to a round number whose half is also an integer: 10, 30, 400. */
function getAxisMaximum(peakCount: number): number {
  const count = Math.max(peakCount, MIN_AXIS_MAXIMUM);
  const step = 10 ** Math.floor(Math.log10(count));
  return Math.ceil(count / step) * step;
}

export function createUsageChart(days: DailyUsage[]): UsageChart {
  const counts = days.map((day) => day.eventCount);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  return { days, totalCount, axisMaximum: getAxisMaximum(Math.max(...counts)) };
}
