import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectWishlistItems } from '@/store/collection/wishlistSlice';
import { StockAlertRow } from './StockAlertRow';

const PAGE_SIZE = 8;

/** One switch for each crystal on the wishlist. */
export function StockAlertCard(): ReactNode {
  const router = useRouter();
  const items = useAppSelector(selectWishlistItems);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <ListGroup>
      <ListRow
        icon={Heart}
        title="Stock alerts"
        subtitle={
          items.length > 0
            ? 'When a crystal on your wishlist arrives, at most once a day each'
            : 'Add a crystal to your wishlist and we can tell you when it arrives'
        }
      />
      {items.slice(0, visibleCount).map((item) => (
        <StockAlertRow key={item.crystalId} item={item} />
      ))}
      {items.length > visibleCount && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      {items.length === 0 && (
        <TextButton label="Browse the guide" onPress={() => router.dismissTo('/')} />
      )}
    </ListGroup>
  );
}
