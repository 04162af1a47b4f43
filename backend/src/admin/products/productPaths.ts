export const PRODUCTS_PATH = '/admin/products';

export function getProductPath(productId: string): string {
  return `${PRODUCTS_PATH}/${encodeURIComponent(productId)}`;
}

export function getDeliveryPath(deliveryName: string): string {
  return `${PRODUCTS_PATH}/deliveries/${encodeURIComponent(deliveryName)}`;
}
