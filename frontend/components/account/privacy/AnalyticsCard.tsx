import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSettings, updateSettings } from '@/store/settingsSlice';

export function AnalyticsCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { analyticsOptIn } = useAppSelector(selectSettings);
  return (
    <Card>
      <ListRow
        icon={ChartNoAxesColumn}
        title="Share usage statistics"
        trailing={
          <Switch
            label="Share usage statistics"
            isOn={analyticsOptIn === true}
            onChange={(isOn) => dispatch(updateSettings({ analyticsOptIn: isOn }))}
          />
        }
      />
      <Text variant="caption" color="foregroundMuted" className="px-3.5 pb-3.5">
        They’re anonymous: we count which features get used, never who uses them.
      </Text>
    </Card>
  );
}
