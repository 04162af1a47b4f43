import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Order } from '@/api/generated/endpoints';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { listOrderSteps } from '@/utils/orders';

interface OrderProgressProps {
  order: Order;
}

/** For use inside a HeroCard. */
export function OrderProgress({ order }: OrderProgressProps): ReactNode {
  const steps = listOrderSteps(order);
  return (
    <View className="mt-4 flex-row">
      {steps.map(({ label, occurredAt, status }, index) => {
        const nextStep = steps[index + 1];
        const isUpcoming = status === 'upcoming';
        return (
          <View
            key={label}
            accessible
            aria-label={isUpcoming ? `${label}, still to come` : undefined}
            className={clsx(nextStep && 'flex-1')}
          >
            <View className="mb-2 flex-row items-center">
              <View
                className={clsx(
                  'h-6 w-6 items-center justify-center rounded-full',
                  isUpcoming ? 'border border-white/40' : 'bg-accent',
                )}
              >
                {!isUpcoming && (
                  <Icon icon={status === 'cancelled' ? X : Check} size={14} color="onAccent" />
                )}
              </View>
              {nextStep && (
                <View
                  className={clsx(
                    'mx-1.5 h-0.5 flex-1 rounded-full',
                    nextStep.status === 'upcoming' ? 'bg-white/20' : 'bg-accent',
                  )}
                />
              )}
            </View>
            <Text
              variant="captionStrong"
              color={isUpcoming ? 'onHeroMuted' : 'onHero'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
            {occurredAt !== null && (
              <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.3}>
                {format(occurredAt, 'd MMM')}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
