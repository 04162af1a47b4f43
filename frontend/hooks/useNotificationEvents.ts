import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { shopApi, type SHOP_TAGS } from '@/api/shopApi';
import type { LocalNotificationKind, NotificationTarget } from '@/types/notification';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

const STALE_TAGS: Partial<Record<LocalNotificationKind, (typeof SHOP_TAGS)[number][]>> = {
  stockAlert: ['Product'],
  liveReservation: ['Basket'],
  prize: ['Prize', 'Basket'],
};

function getTargetHref({ kind, targetId }: NotificationTarget): Href {
  const hrefsByKind: Record<LocalNotificationKind, Href> = {
    liveSession: '/live',
    liveReservation: '/basket',
    stockAlert: { pathname: '/products/[id]', params: { id: targetId } },
    prize: '/prizes',
    friend: '/friends',
    fullMoon: '/games/moon',
  };
  return hrefsByKind[kind];
}

function openTarget(target: NotificationTarget): void {
  const href = getTargetHref(target);
  // From a pushed screen, navigating to a tab would push a second copy of the tabs.
  if (target.kind === 'liveSession' && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Opens the screen of a tapped notification, and refetches the data that a received one outdates. */
export function useNotificationEvents(): void {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();

  useEffect(() => pushGateway.onTap(openTarget), [pushGateway]);

  useEffect(
    () =>
      pushGateway.onReceive(({ kind }) =>
        dispatch(shopApi.util.invalidateTags(STALE_TAGS[kind] ?? [])),
      ),
    [dispatch, pushGateway],
  );
}
