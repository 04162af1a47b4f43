import { Router } from 'express';

export const ordersRouter = Router();
