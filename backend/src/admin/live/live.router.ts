import { Router } from 'express';

export const liveRouter = Router();
