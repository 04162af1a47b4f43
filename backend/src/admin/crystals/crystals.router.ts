import { Router } from 'express';

export const crystalsRouter = Router();
