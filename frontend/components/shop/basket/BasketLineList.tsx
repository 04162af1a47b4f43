import { useState, type ReactNode } from 'react';
import type { BasketLine } from '@/api/generated/endpoints';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { playSelectionHaptic } from '@/services/haptics';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { setLineQty } from '@/store/shop/basketThunks';
import { BasketLineRow } from './BasketLineRow';

interface BasketLineListProps {
  lines: BasketLine[];
}

export function BasketLineList({ lines }: BasketLineListProps): ReactNode {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [lineToRelease, setLineToRelease] = useState<BasketLine | null>(null);

  function changeQty(line: BasketLine, qty: number): void {
    playSelectionHaptic();
    void dispatch(setLineQty({ lineId: line.id, qty }));
  }

  return (
    <>
      <ListGroup>
        {lines.map((line) => (
          <BasketLineRow
            key={line.id}
            line={line}
            isDisabled={isOffline}
            onQtyChange={(qty) => changeQty(line, qty)}
            onRemove={() => (line.liveReservationId ? setLineToRelease(line) : changeQty(line, 0))}
          />
        ))}
      </ListGroup>
      <ConfirmSheet
        isOpen={lineToRelease !== null}
        title="Give up your claim?"
        message="The piece will go back on sale, and someone else may buy it."
        confirmLabel="Give it up"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => lineToRelease && changeQty(lineToRelease, 0)}
        onClose={() => setLineToRelease(null)}
      />
    </>
  );
}
