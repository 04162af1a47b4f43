import type { NameReportResolution } from '../../models/nameReport.model.ts';
import { listNameReports, resolveNameReport } from '../../services/friends/nameReport.service.ts';
import { HIDDEN_NAME_REPLACEMENT } from '../../services/friends/publicCustomer.service.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { parseFilter, parseListQuery } from '../forms/listQuery.ts';
import { submitAction } from '../forms/submitForm.ts';
import { buildGamesResult, GAMES_PATH } from './gamesResult.ts';

const REPORTS_PATH = `${GAMES_PATH}/reported-names`;

const RESOLUTION_LABELS: Record<NameReportResolution, string> = {
  hidden: 'Hidden',
  dismissed: 'Allowed',
};

function submitResolution(
  response: AdminResponse,
  reportId: string,
  resolution: NameReportResolution,
): void {
  submitAction(response, {
    redirectPath: REPORTS_PATH,
    save: () => {
      resolveNameReport(response.locals.context, reportId, resolution);
      const description = `${resolution === 'hidden' ? 'Hid' : 'Allowed'} a reported name`;
      return buildGamesResult(`${REPORTS_PATH}?status=${resolution}`, description);
    },
  });
}

export function handleListNameReports(request: AdminRequest, response: AdminResponse): void {
  const status = parseFilter(request.query.status, RESOLUTION_LABELS) ?? 'open';
  response.render('games/nameReports', {
    page: listNameReports(response.locals.context, status, parseListQuery(request)),
    filterLabels: RESOLUTION_LABELS,
    replacementName: HIDDEN_NAME_REPLACEMENT,
  });
}

export function handleHideName(request: AdminRequest<'id'>, response: AdminResponse): void {
  submitResolution(response, request.params.id, 'hidden');
}

export function handleDismissReport(request: AdminRequest<'id'>, response: AdminResponse): void {
  submitResolution(response, request.params.id, 'dismissed');
}
