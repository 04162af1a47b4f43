import type { ReactNode } from 'react';
import { AccountNotificationCard } from '@/components/notifications/AccountNotificationCard';
import { FullMoonReminderCard } from '@/components/notifications/FullMoonReminderCard';
import { LiveReminderCard } from '@/components/notifications/LiveReminderCard';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { StockAlertCard } from '@/components/notifications/StockAlertCard';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectStockAlertCrystalIds } from '@/store/collection/wishlistSlice';
import { selectSettings } from '@/store/settingsSlice';

export default function NotificationSettingsScreen(): ReactNode {
  const { liveReminders, fullMoonReminder } = useAppSelector(selectSettings);
  const hasStockAlerts = useAppSelector(selectStockAlertCrystalIds).length > 0;

  return (
    <Screen>
      <NavigationBar title="Notifications" />
      <ScrollContent>
        <OfflineBanner detail="Reminders still arrive." />
        {(liveReminders || fullMoonReminder || hasStockAlerts) && <PermissionNotice />}
        <SectionHeader title="Reminders" />
        <LiveReminderCard />
        <FullMoonReminderCard />
        <SectionHeader title="Alerts" />
        <AccountNotificationCard />
        <StockAlertCard />
        <Text variant="caption" color="foregroundMuted" className="px-1">
          We look for new alerts whenever you open Fernstone. While it’s closed, your phone decides
          how often we can check.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
