import type { AddBasketLineApiArg, Basket } from '@/api/generated/endpoints';
import { shopApi } from '@/api/shopApi';
import { selectHasSessionExpired } from '@/store/account/sessionSlice';
import { waitForSignIn } from '@/store/account/sessionThunks';
import { UNTRACKED } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';
import {
  additionRequested,
  additionSettled,
  lineEditRequested,
  lineEditSettled,
  pointsEditRequested,
  pointsEditSettled,
  selectRequestedPoints,
  selectRequestedQtyByLineId,
  type LineEdit,
} from './basketEditsSlice';
import { enqueueBasketTask } from './basketQueue';

/** Resolves to the new basket, or to null if the change failed or a newer one replaced it. */
type BasketThunk = AppThunk<Promise<Basket | null>>;
type NewLine = Omit<AddBasketLineApiArg['body'], 'qty'>;

const { endpoints, util } = shopApi;

/** Caches the basket that `mutation` returns. */
function storeBasketResponse(mutation: { unwrap(): Promise<Basket> }): AppThunk<Promise<Basket>> {
  return async (dispatch) => {
    try {
      const basket = await mutation.unwrap();
      dispatch(
        util.upsertQueryEntries([{ endpointName: 'getBasket', arg: undefined, value: basket }], {
          ignoreEarlierFetches: true,
        }),
      );
      return basket;
    } catch (error) {
      // The basket may have changed elsewhere, or only the response may have been lost.
      dispatch(util.invalidateTags(['Basket']));
      throw error;
    }
  };
}

function sendAddition(line: NewLine): BasketThunk {
  return (dispatch) => {
    const mutation = dispatch(
      endpoints.addBasketLine.initiate({ body: { ...line, qty: 1 } }, UNTRACKED),
    );
    return dispatch(storeBasketResponse(mutation)).finally(() =>
      dispatch(additionSettled(line.productId)),
    );
  };
}

/** Adds one unit. If the session has expired, the unit is added after the next sign-in. */
export function addProductToBasket(line: NewLine): BasketThunk {
  return async (dispatch, getState) => {
    dispatch(additionRequested(line.productId));
    const basket = await dispatch(enqueueBasketTask(sendAddition(line)));
    if (!selectHasSessionExpired(getState())) return basket;
    const isSignedIn = await dispatch(waitForSignIn());
    return isSignedIn ? dispatch(addProductToBasket(line)) : null;
  };
}

export function addPrizeToBasket(prizeId: string): BasketThunk {
  return enqueueBasketTask((dispatch) => {
    const mutation = dispatch(endpoints.addPrizeToBasket.initiate({ id: prizeId }, UNTRACKED));
    return dispatch(storeBasketResponse(mutation));
  });
}

/** Sends only the latest quantity, so taps that queue behind one request become one more. */
function sendLineEdit(lineId: string): BasketThunk {
  return async (dispatch, getState) => {
    const qty = selectRequestedQtyByLineId(getState())[lineId];
    if (qty === undefined) return null;
    const mutation =
      qty === 0
        ? dispatch(endpoints.removeBasketLine.initiate({ id: lineId }, UNTRACKED))
        : dispatch(endpoints.updateBasketLine.initiate({ id: lineId, body: { qty } }, UNTRACKED));
    return dispatch(storeBasketResponse(mutation)).finally(() =>
      dispatch(lineEditSettled({ lineId, qty })),
    );
  };
}

/** A `qty` of 0 removes the line. */
export function setLineQty(edit: LineEdit): BasketThunk {
  return (dispatch) => {
    dispatch(lineEditRequested(edit));
    return dispatch(enqueueBasketTask(sendLineEdit(edit.lineId)));
  };
}

function sendPointsEdit(): BasketThunk {
  return async (dispatch, getState) => {
    const pointsToRedeem = selectRequestedPoints(getState());
    if (pointsToRedeem === null) return null;
    const mutation = dispatch(
      endpoints.setBasketPoints.initiate({ body: { pointsToRedeem } }, UNTRACKED),
    );
    return dispatch(storeBasketResponse(mutation)).finally(() =>
      dispatch(pointsEditSettled(pointsToRedeem)),
    );
  };
}

export function setPointsToRedeem(points: number): BasketThunk {
  return (dispatch) => {
    dispatch(pointsEditRequested(points));
    return dispatch(enqueueBasketTask(sendPointsEdit()));
  };
}
