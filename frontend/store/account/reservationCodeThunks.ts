import { shopApi } from '@/api/shopApi';
import { UNTRACKED } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';

/** Rejects with an ApiError if the server refuses `code` or cannot be reached. */
export function redeemReservationCode(code: string): AppThunk {
  return async (dispatch) => {
    await dispatch(
      shopApi.endpoints.redeemLiveReservationCode.initiate({ body: { code } }, UNTRACKED),
    ).unwrap();
  };
}
