import { convertToApiError } from '@/api/apiError';
import { zListCrystalsResponse } from '@/api/generated/validators/zod.gen';
import { readCatalogue, writeCatalogue } from '@/database/catalogueRepository';
import type { AppThunk } from '@/store/types';
import { catalogueLoaded, catalogueRefreshFailed } from './catalogueSlice';

export function loadCatalogue(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(catalogueLoaded(await database.runTransaction(readCatalogue)));
  };
}

/** Revalidates the catalogue by ETag. Only a valid response replaces the cached one. */
export function refreshCatalogue(): AppThunk {
  return async (dispatch, getState, { database, httpClient }) => {
    try {
      const response = await httpClient.get('/crystals', {
        headers: { 'If-None-Match': getState().catalogue.etag },
        validateStatus: (status) => status === 200 || status === 304,
      });
      if (response.status === 304) return;
      const catalogue = {
        crystals: zListCrystalsResponse.parse(response.data).items,
        etag: response.headers.etag ?? null,
      };
      dispatch(catalogueLoaded(catalogue));
      await database.runTransaction((transaction) => writeCatalogue(transaction, catalogue));
    } catch (error) {
      dispatch(catalogueRefreshFailed(convertToApiError(error)));
    }
  };
}
