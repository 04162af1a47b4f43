import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGetCustomerQuery } from '@/api/accountApi';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { saveBirthDate } from '@/store/account/birthDateThunks';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { formatFullDate } from '@/utils/dateFormatting';
import { parseLocalDate } from '@/utils/localDate';

interface BirthDateCardProps {
  birthDate: string;
}

export function BirthDateCard({ birthDate }: BirthDateCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOffline = useAppSelector(selectIsOffline);
  const { currentData: customer } = useGetCustomerQuery(undefined, { skip: !isSignedIn });
  const isInAccount = customer?.birthDate === birthDate;
  return (
    <Card>
      <ListRow
        icon={Cake}
        title="Date of birth"
        subtitle={formatFullDate(parseLocalDate(birthDate))}
        trailing={
          <TextButton
            label="Remove"
            accessibilityLabel="Remove date of birth"
            onPress={() => dispatch(saveBirthDate(null))}
          />
        }
      />
      <View className="gap-3 px-3.5 pb-3.5">
        <Text variant="caption" color="foregroundMuted">
          Used for your star sign and birthstone, and saved{' '}
          {isInAccount ? 'with your account' : 'on this phone'}.
        </Text>
        {customer && !isInAccount && (
          <Button
            label="Save to my account"
            variant="secondary"
            isDisabled={isOffline}
            onPress={() => dispatch(saveBirthDate(birthDate))}
          />
        )}
      </View>
    </Card>
  );
}
