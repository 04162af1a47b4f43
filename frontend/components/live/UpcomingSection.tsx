import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import type { LiveSession } from '@/api/generated/endpoints';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { formatTime } from '@/utils/dateFormatting';
import { DateTile } from './DateTile';

const COLLAPSED_ROW_COUNT = 3;

interface UpcomingSectionProps {
  sessions: LiveSession[];
}

export function UpcomingSection({ sessions }: UpcomingSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSessions = isExpanded ? sessions : sessions.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = sessions.length - visibleSessions.length;

  if (sessions.length === 0) return null;

  return (
    <>
      <SectionHeader title="Coming up" />
      <ListGroup>
        {visibleSessions.map(({ id, title, startsAt }) => (
          <ListRow
            key={id}
            leading={<DateTile date={new Date(startsAt)} />}
            title={title}
            subtitle={`${format(startsAt, 'EEEE')}, ${formatTime(new Date(startsAt))}`}
          />
        ))}
        {hiddenCount > 0 && (
          <TextButton label={`Show ${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
        )}
      </ListGroup>
    </>
  );
}
