import { Router } from 'express';
import {
  handleListDeliveries,
  handleRescheduleDelivery,
  handleShowDelivery,
} from './delivery.handlers.ts';
import {
  handleConfirmImport,
  handleDownloadTemplate,
  handlePreviewImport,
  handleShowImport,
} from './import/import.handlers.ts';
import {
  handleAddProduct,
  handleAdjustStock,
  handleEditProduct,
  handleListProducts,
  handleShowNewProduct,
  handleShowProduct,
} from './product.handlers.ts';
import {
  handleAddProductPhotos,
  handleMoveProductPhotoFirst,
  handleRemoveProductPhoto,
} from './productPhoto.handlers.ts';

export const productsRouter = Router()
  .get('/products', handleListProducts)
  .get('/products/new', handleShowNewProduct)
  .post('/products/new', handleAddProduct)
  .get('/products/import', handleShowImport)
  .post('/products/import', handlePreviewImport)
  .get('/products/import/template', handleDownloadTemplate)
  .post('/products/import/confirm', handleConfirmImport)
  .get('/products/deliveries', handleListDeliveries)
  .get('/products/deliveries/:name', handleShowDelivery)
  .post('/products/deliveries/:name', handleRescheduleDelivery)
  .get('/products/:id', handleShowProduct)
  .post('/products/:id', handleEditProduct)
  .post('/products/:id/stock', handleAdjustStock)
  .post('/products/:id/photos', handleAddProductPhotos)
  .post('/products/:id/photos/:imageId/first', handleMoveProductPhotoFirst)
  .post('/products/:id/photos/:imageId/remove', handleRemoveProductPhoto);
