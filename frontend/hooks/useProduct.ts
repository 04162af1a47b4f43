import { convertToApiError } from '@/api/apiError';
import type { Product } from '@/api/generated/endpoints';
import { useGetProductQuery } from '@/api/shopApi';
import { selectListedProduct } from '@/store/shop/productSelectors';
import { useAppSelector } from './useAppStore';

interface ProductResult {
  product: Product | undefined;
  /** True if the product is withdrawn, or in early access and the user is a guest. */
  isUnavailable: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** Returns the copy in a cached list until the server answers, so that detail opens at once. */
export function useProduct(id: string): ProductResult {
  const { currentData, error, refetch } = useGetProductQuery({ id });
  const product = useAppSelector((state) => currentData ?? selectListedProduct(state, id));
  const isUnavailable = convertToApiError(error).status === 404;
  return { product: isUnavailable ? undefined : product, isUnavailable, error, refetch };
}
