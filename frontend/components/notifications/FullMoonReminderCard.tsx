import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useReminderSetting } from '@/hooks/useReminderSetting';
import { PermissionNotice } from './PermissionNotice';

interface FullMoonReminderCardProps {
  /** Set it on a screen that has no PermissionNotice of its own. */
  hasPermissionNotice?: boolean;
}

export function FullMoonReminderCard({
  hasPermissionNotice,
}: FullMoonReminderCardProps): ReactNode {
  const switchProps = useReminderSetting('fullMoonReminder');
  return (
    <>
      <Card>
        <ListRow
          icon={Moon}
          title="Full moon reminder"
          subtitle="6 pm on the day"
          trailing={<Switch label="Full moon reminder" {...switchProps} />}
        />
      </Card>
      {hasPermissionNotice && switchProps.isOn && <PermissionNotice />}
    </>
  );
}
