import { Router } from 'express';
import {
  handleRecordReservation,
  handleShowDesk,
  handleSuggestBuyers,
  handleSuggestProducts,
} from './desk.handlers.ts';
import {
  handleAddFeatured,
  handleMoveFeaturedFirst,
  handleRemoveFeatured,
  handleShowFeatured,
} from './featured.handlers.ts';
import {
  handleCancelReservation,
  handleExtendReservation,
  handleListReservations,
  handleShowReservation,
} from './reservation.handlers.ts';
import {
  handleCancelSession,
  handleEditSession,
  handleEndSession,
  handleListSessions,
  handleScheduleSession,
  handleShowNewSession,
  handleShowSession,
  handleStartSession,
} from './session.handlers.ts';

// The fixed paths come first, because /live/:id would also match them.
export const liveRouter = Router()
  .get('/live', handleListSessions)
  .get('/live/new', handleShowNewSession)
  .post('/live/new', handleScheduleSession)
  .get('/live/suggestions/buyer', handleSuggestBuyers)
  .get('/live/suggestions/product', handleSuggestProducts)
  .get('/live/claims', handleListReservations)
  .get('/live/claims/:id', handleShowReservation)
  .post('/live/claims/:id', handleExtendReservation)
  .post('/live/claims/:id/undo', handleCancelReservation)
  .get('/live/:id', handleShowDesk)
  .post('/live/:id', handleRecordReservation)
  .get('/live/:id/details', handleShowSession)
  .post('/live/:id/details', handleEditSession)
  .post('/live/:id/start', handleStartSession)
  .post('/live/:id/end', handleEndSession)
  .post('/live/:id/cancel', handleCancelSession)
  .get('/live/:id/featured', handleShowFeatured)
  .post('/live/:id/featured', handleAddFeatured)
  .post('/live/:id/featured/:productId/remove', handleRemoveFeatured)
  .post('/live/:id/featured/:productId/first', handleMoveFeaturedFirst);
