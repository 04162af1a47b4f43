import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { BackupHost } from '@/components/collection/backup/BackupHost';
import { NotificationHost } from '@/components/notifications/NotificationHost';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useExpiredSessionRedirect } from '@/hooks/useExpiredSessionRedirect';
import { useInterruptedEditRedirect } from '@/hooks/useInterruptedEditRedirect';
import { useThemeColors } from '@/hooks/useThemeColors';
import { ConsentSheet } from './ConsentSheet';
import { ToastHost } from './ToastHost';

export function RootNavigator(): ReactNode {
  const colors = useThemeColors();
  useAppLifecycle();
  useExpiredSessionRedirect();
  useInterruptedEditRedirect();

  return (
    <>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
      <ConsentSheet />
      <NotificationHost />
      <BackupHost />
      <ToastHost />
    </>
  );
}
