import { Router } from 'express';

export const productsRouter = Router();
