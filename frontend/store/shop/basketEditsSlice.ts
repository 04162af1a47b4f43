import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isAccountChange } from '@/store/account/sessionSlice';

/** The edits that the server has not answered yet. Screens show them over the cached basket. */
interface BasketEditsState {
  /** One entry for each unit that is being added. */
  addedProductIds: string[];
  /** A quantity of 0 removes the line. */
  qtyByLineId: Record<string, number>;
  pointsToRedeem: number | null;
}

export interface LineEdit {
  lineId: string;
  qty: number;
}

const initialState: BasketEditsState = {
  addedProductIds: [],
  qtyByLineId: {},
  pointsToRedeem: null,
};

// A "settled" action leaves a newer edit of the same value in place.
export const basketEditsSlice = createSlice({
  name: 'basketEdits',
  initialState,
  reducers: {
    additionRequested(state, { payload: productId }: PayloadAction<string>) {
      state.addedProductIds.push(productId);
    },
    additionSettled(state, { payload: productId }: PayloadAction<string>) {
      const index = state.addedProductIds.indexOf(productId);
      if (index !== -1) state.addedProductIds.splice(index, 1);
    },
    lineEditRequested(state, { payload }: PayloadAction<LineEdit>) {
      state.qtyByLineId[payload.lineId] = payload.qty;
    },
    lineEditSettled(state, { payload: { lineId, qty } }: PayloadAction<LineEdit>) {
      if (state.qtyByLineId[lineId] === qty) delete state.qtyByLineId[lineId];
    },
    pointsEditRequested(state, { payload: points }: PayloadAction<number>) {
      state.pointsToRedeem = points;
    },
    pointsEditSettled(state, { payload: points }: PayloadAction<number>) {
      if (state.pointsToRedeem === points) state.pointsToRedeem = null;
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAccountChange, () => initialState),
  selectors: {
    selectPendingAdditionCount: (state, productId: string) =>
      state.addedProductIds.filter((id) => id === productId).length,
    selectRequestedQtyByLineId: (state) => state.qtyByLineId,
    selectRequestedPoints: (state) => state.pointsToRedeem,
    selectHasPendingEdits: (state) =>
      state.addedProductIds.length > 0 ||
      Object.keys(state.qtyByLineId).length > 0 ||
      state.pointsToRedeem !== null,
  },
});

export const {
  additionRequested,
  additionSettled,
  lineEditRequested,
  lineEditSettled,
  pointsEditRequested,
  pointsEditSettled,
} = basketEditsSlice.actions;

export const {
  selectPendingAdditionCount,
  selectRequestedQtyByLineId,
  selectRequestedPoints,
  selectHasPendingEdits,
} = basketEditsSlice.selectors;
