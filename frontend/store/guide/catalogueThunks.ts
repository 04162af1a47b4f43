import type { AxiosInstance } from 'axios';
import { convertToApiError } from '@/api/apiError';
import { zListCrystalsResponse } from '@/api/generated/validators/zod.gen';
import { readCatalogue, writeCatalogue, type Catalogue } from '@/database/catalogueRepository';
import { showErrorToast } from '@/services/toast';
import { saveRows } from '@/store/saveRows';
import { createSingleFlightThunk } from '@/store/singleFlight';
import type { AppThunk } from '@/store/types';
import {
  catalogueLoaded,
  catalogueRefreshFailed,
  catalogueRefreshSucceeded,
  selectCatalogueEtag,
  selectCatalogueRefreshError,
} from './catalogueSlice';

export function loadCatalogue(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const catalogue = await database.runTransaction(readCatalogue);
    if (catalogue) dispatch(catalogueLoaded(catalogue));
  };
}

/** Resolves to null if `cachedEtag` is still current. Rejects if the response is malformed. */
async function fetchCatalogue(
  httpClient: AxiosInstance,
  cachedEtag: string | null,
): Promise<Catalogue | null> {
  const response = await httpClient.get('/crystals', {
    headers: { 'If-None-Match': cachedEtag },
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304) return null;
  return {
    crystals: zListCrystalsResponse.parse(response.data).items,
    etag: response.headers.etag ?? null,
  };
}

function replaceCatalogue(catalogue: Catalogue): AppThunk {
  return async (dispatch) => {
    dispatch(catalogueLoaded(catalogue));
    await dispatch(
      saveRows('We couldn’t save the guide to use offline.', (transaction) =>
        writeCatalogue(transaction, catalogue),
      ),
    );
  };
}

const refreshCatalogueThunk = createSingleFlightThunk(
  async (dispatch, getState, { httpClient }) => {
    try {
      const catalogue = await fetchCatalogue(httpClient, selectCatalogueEtag(getState()));
      if (catalogue) await dispatch(replaceCatalogue(catalogue));
      dispatch(catalogueRefreshSucceeded());
    } catch (error) {
      dispatch(catalogueRefreshFailed(convertToApiError(error)));
    }
  },
);

/** Revalidates the catalogue by ETag. Concurrent calls share one request, and none rejects. */
export function refreshCatalogue(): AppThunk {
  return refreshCatalogueThunk;
}

/** Refreshes the catalogue at the user's request, and shows a toast if that fails. */
export function refreshCatalogueManually(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(refreshCatalogue());
    const error = selectCatalogueRefreshError(getState());
    if (error) showErrorToast(error.message);
  };
}
