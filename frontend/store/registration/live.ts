import { registerNotificationListeners } from '@/store/notifications/notificationListeners';
import { permissionSlice } from '@/store/notifications/permissionSlice';
import type { AppThunk, StartListening } from '@/store/types';

export const slices = [permissionSlice] as const;
export const loaders: (() => AppThunk)[] = [];
export const listeners: ((startListening: StartListening) => void)[] = [
  registerNotificationListeners,
];
