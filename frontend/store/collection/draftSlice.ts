import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ItemDraft } from '@/types/collection';

const initialState: ItemDraft[] = [];

/** The edits that were open when the app last stopped. An open form holds its own draft. */
export const draftSlice = createSlice({
  name: 'recoveredDrafts',
  initialState,
  reducers: {
    draftsRecovered: (_state, action: PayloadAction<ItemDraft[]>) => action.payload,
    draftClosed: (state, action: PayloadAction<string>) =>
      state.filter((draft) => draft.itemId !== action.payload),
  },
  selectors: {
    selectRecoveredDrafts: (state) => state,
    selectRecoveredDraft: (state, itemId: string) => state.find((draft) => draft.itemId === itemId),
  },
});

export const { draftsRecovered, draftClosed } = draftSlice.actions;
export const { selectRecoveredDrafts, selectRecoveredDraft } = draftSlice.selectors;
