import { Router } from 'express';

export const gamesRouter = Router();
