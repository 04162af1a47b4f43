import { Router } from 'express';
import { listExpiringLiveReservations } from '../../services/live/liveReservationSearch.service.ts';
import { getNextLiveSession } from '../../services/live/liveSessionList.service.ts';
import { searchOrders } from '../../services/orders/orderSearch.service.ts';
import { listDailyUsage, listOutOfStockDemand } from '../../services/staff/shopReport.service.ts';
import { DEFAULT_LIST_QUERY } from '../../utils/numberedPage.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createForm } from '../forms/formState.ts';
import { parseFilter } from '../forms/listQuery.ts';
import { listLabelledOptions } from '../forms/selectOptions.ts';
import { createUsageChart, USAGE_EVENT_LABELS } from './usageChart.ts';

const MAX_ROW_COUNT = 5;

function handleShowHome(request: AdminRequest, response: AdminResponse): void {
  const { context } = response.locals;
  const eventName = parseFilter(request.query.usage, USAGE_EVENT_LABELS) ?? 'app_opened';
  response.render('home/home', {
    maxRowCount: MAX_ROW_COUNT,
    session: getNextLiveSession(context),
    flaggedOrders: searchOrders(context, DEFAULT_LIST_QUERY, { filter: 'flagged' }),
    expiringReservations: listExpiringLiveReservations(context),
    demandedCrystals: listOutOfStockDemand(context, MAX_ROW_COUNT),
    chart: createUsageChart(listDailyUsage(context, eventName)),
    chartForm: createForm({ usage: eventName }),
    chartOptions: listLabelledOptions(USAGE_EVENT_LABELS),
  });
}

export const homeRouter = Router().get('/', handleShowHome);
