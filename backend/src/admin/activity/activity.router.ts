import { Router } from 'express';
import type { AuditCategory } from '../../models/auditEntry.model.ts';
import { listAuditEntries } from '../../services/staff/audit.service.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { parseFilter, parseListQuery } from '../forms/listQuery.ts';

const CATEGORY_LABELS: Record<AuditCategory, string> = {
  liveReservation: 'Claims',
  stock: 'Stock',
  points: 'Points',
  order: 'Orders',
  liveSession: 'Live sales',
  product: 'Products',
  crystal: 'Guide',
  games: 'Fun',
  settings: 'Settings',
};

function handleListActivity(request: AdminRequest, response: AdminResponse): void {
  const category = parseFilter(request.query.category, CATEGORY_LABELS);
  const page = listAuditEntries(response.locals.context, parseListQuery(request), category);
  response.render('activity/list', { page, categoryLabels: CATEGORY_LABELS });
}

export const activityRouter = Router().get('/activity', handleListActivity);
