import type { AppContext } from '../../config/context.ts';
import { listNameReports } from '../../services/friends/nameReport.service.ts';
import { searchPrizes } from '../../services/prizes/prizeSearch.service.ts';
import { getStaffProduct } from '../../services/products/productStaffList.service.ts';
import { getShopSettings, updateShopSettings } from '../../services/shopSettings.service.ts';
import { listWeekPlans } from '../../services/games/weekPlan.service.ts';
import { DEFAULT_LIST_QUERY } from '../../utils/numberedPage.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { submitAction } from '../forms/submitForm.ts';
import { buildGamesResult, GAMES_PATH } from './gamesResult.ts';
import { renderPickerPage, submitProductChoice, type PickerPage } from './productPicker.ts';

function getStreakPrizePage(context: AppContext): PickerPage {
  const chosenProductId = getShopSettings(context).streakPrizeProductId;
  return { template: 'games/streakPrize', chosenProductId };
}

export function handleShowOverview(_request: AdminRequest, response: AdminResponse): void {
  const { context } = response.locals;
  const { streakPrizeProductId } = getShopSettings(context);
  response.render('games/overview', {
    weeks: listWeekPlans(context),
    streakProduct: streakPrizeProductId && getStaffProduct(context, streakPrizeProductId),
    unassignedPrizeCount: searchPrizes(context, DEFAULT_LIST_QUERY, 'unassigned').totalCount,
    hasOpenReports: listNameReports(context, 'open').items.length > 0,
  });
}

export function handleShowStreakPrize(_request: AdminRequest, response: AdminResponse): void {
  renderPickerPage(response, getStreakPrizePage(response.locals.context));
}

export function handleSetStreakPrize(
  _request: AdminRequest,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  return submitProductChoice(response, getStreakPrizePage(context), ({ id, title }) => {
    updateShopSettings(context, { streakPrizeProductId: id });
    return buildGamesResult(GAMES_PATH, `Made ${title} the streak gift`);
  });
}

export function handleClearStreakPrize(_request: AdminRequest, response: AdminResponse): void {
  submitAction(response, {
    redirectPath: GAMES_PATH,
    save: () => {
      updateShopSettings(response.locals.context, { streakPrizeProductId: null });
      return buildGamesResult(GAMES_PATH, 'Cleared the streak gift');
    },
  });
}
