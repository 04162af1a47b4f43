import { Router } from 'express';
import {
  handleAddCrystal,
  handleEditCrystal,
  handleListCrystals,
  handleShowCrystal,
  handleShowNewCrystal,
} from './crystal.handlers.ts';
import {
  handleAddPhoto,
  handleEditCredit,
  handleListPhotos,
  handleMovePhotoUp,
  handleRemovePhoto,
  handleShowCredit,
} from './crystalPhoto.handlers.ts';

export const crystalsRouter = Router()
  .get('/crystals', handleListCrystals)
  .get('/crystals/new', handleShowNewCrystal)
  .post('/crystals/new', handleAddCrystal)
  .get('/crystals/:id', handleShowCrystal)
  .post('/crystals/:id', handleEditCrystal)
  .get('/crystals/:id/photos', handleListPhotos)
  .post('/crystals/:id/photos', handleAddPhoto)
  .get('/crystals/:id/photos/:photoId', handleShowCredit)
  .post('/crystals/:id/photos/:photoId', handleEditCredit)
  .post('/crystals/:id/photos/:photoId/up', handleMovePhotoUp)
  .post('/crystals/:id/photos/:photoId/remove', handleRemovePhoto);
