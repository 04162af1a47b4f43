import {
  getStaffPrize,
  searchPrizes,
  type PrizeFilter,
  type StaffPrize,
} from '../../services/prizes/prizeSearch.service.ts';
import { assignPrizeProduct, shipPrize } from '../../services/prizes/prizeStaff.service.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { parseFilter, parseListQuery } from '../forms/listQuery.ts';
import { submitAction, type SubmissionResult } from '../forms/submitForm.ts';
import { GAMES_PATH } from './gamesResult.ts';
import { renderPickerPage, submitProductChoice, type PickerPage } from './productPicker.ts';

const FILTER_LABELS: Record<PrizeFilter, string> = {
  unassigned: 'Needs a piece',
  redeemable: 'Waiting',
  redeemed: 'Received',
  expired: 'Expired',
};

function getPrizePath({ id }: StaffPrize): string {
  return `${GAMES_PATH}/prizes/${id}`;
}

function getPrizePage(prize: StaffPrize): PickerPage {
  return { template: 'games/prize', chosenProductId: prize.productId, locals: { prize } };
}

function buildPrizeResult(prize: StaffPrize, description: string): SubmissionResult {
  const targetPath = getPrizePath(prize);
  return {
    redirectPath: targetPath,
    message: `${description}.`,
    audit: { category: 'stock', description, targetPath, customerId: prize.customerId },
  };
}

export function handleListPrizes(request: AdminRequest, response: AdminResponse): void {
  const filter = parseFilter(request.query.status, FILTER_LABELS);
  const page = searchPrizes(response.locals.context, parseListQuery(request), filter);
  response.render('games/prizes', { page, filterLabels: FILTER_LABELS });
}

export function handleShowPrize({ params }: AdminRequest<'id'>, response: AdminResponse): void {
  renderPickerPage(response, getPrizePage(getStaffPrize(response.locals.context, params.id)));
}

export function handleAssignPrize(
  { params }: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const prize = getStaffPrize(context, params.id);
  return submitProductChoice(response, getPrizePage(prize), ({ id, title }) => {
    assignPrizeProduct(context, prize.id, id);
    const description = prize.productTitle
      ? `Swapped a prize from ${prize.productTitle} to ${title}`
      : `Set aside ${title} as a prize`;
    return buildPrizeResult(prize, description);
  });
}

export function handleShipPrize({ params }: AdminRequest<'id'>, response: AdminResponse): void {
  const { context } = response.locals;
  const prize = getStaffPrize(context, params.id);
  submitAction(response, {
    redirectPath: getPrizePath(prize),
    save: () => {
      shipPrize(context, prize.id);
      return buildPrizeResult(prize, `Marked ${prize.productTitle} as posted free of charge`);
    },
  });
}
