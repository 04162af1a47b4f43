import { findLatestDelivery, listProducts } from '../services/products/productList.service.ts';
import { getVisibleProduct } from '../services/products/visibleProduct.service.ts';
import type { IdParams, Page } from '../validators/common.validator.ts';
import type { LatestDelivery, Product, ProductQuery } from '../validators/product.validator.ts';
import type { ApiRequest } from './request.ts';

export function handleListProducts({
  context,
  customerId,
  query,
}: ApiRequest<{ query: ProductQuery }>): Page<Product> {
  return listProducts(context, customerId, query);
}

export function handleGetProduct({
  context,
  customerId,
  params,
}: ApiRequest<{ params: IdParams }>): Product {
  return getVisibleProduct(context, customerId, params.id);
}

export function handleGetLatestDelivery({ context, customerId }: ApiRequest): LatestDelivery {
  return { delivery: findLatestDelivery(context, customerId) };
}
