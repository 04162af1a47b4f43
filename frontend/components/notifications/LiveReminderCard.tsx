import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useReminderSetting } from '@/hooks/useReminderSetting';
import { LeadTimePicker } from './LeadTimePicker';

export function LiveReminderCard(): ReactNode {
  const switchProps = useReminderSetting('liveReminders');
  return (
    <ListGroup>
      <ListRow
        icon={Radio}
        title="Live sale reminders"
        subtitle="Before every sale"
        trailing={<Switch label="Live sale reminders" {...switchProps} />}
      />
      <LeadTimePicker />
    </ListGroup>
  );
}
