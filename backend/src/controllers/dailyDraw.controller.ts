import { listDailyDraws, syncDailyDraws } from '../services/games/dailyDraw.service.ts';
import { listDailyQuestions } from '../services/games/dailyQuestion.service.ts';
import type { List, Page } from '../validators/common.validator.ts';
import type {
  DailyDraw,
  DailyDrawQuery,
  DailyDrawSyncBody,
  DailyDrawSyncResult,
} from '../validators/dailyDraw.validator.ts';
import type { DailyQuestion } from '../validators/dailyQuestion.validator.ts';
import type { ApiRequest, CustomerRequest } from './request.ts';

export function handleListDailyQuestions({ context }: ApiRequest): List<DailyQuestion> {
  return { items: listDailyQuestions(context) };
}

export function handleListDailyDraws({
  context,
  customerId,
  query,
}: CustomerRequest<{ query: DailyDrawQuery }>): Page<DailyDraw> {
  return listDailyDraws(context, customerId, query.cursor);
}

export function handleSyncDailyDraws({
  context,
  customerId,
  body,
}: CustomerRequest<{ body: DailyDrawSyncBody }>): DailyDrawSyncResult {
  return syncDailyDraws(context, customerId, body.draws);
}
