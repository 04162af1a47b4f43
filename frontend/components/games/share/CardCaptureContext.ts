import { createContext } from 'react';

/** The function that a card calls once all of its images are displayed. Null outside a preview. */
export const CardCaptureContext = createContext<(() => void) | null>(null);
