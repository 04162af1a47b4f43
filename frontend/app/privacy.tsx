import type { ReactNode } from 'react';
import { AccountDataSection } from '@/components/account/privacy/AccountDataSection';
import { AnalyticsCard } from '@/components/account/privacy/AnalyticsCard';
import { BirthDateCard } from '@/components/account/privacy/BirthDateCard';
import { WebsiteLinkRow } from '@/components/account/WebsiteLinkRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/settingsSlice';

export default function PrivacyScreen(): ReactNode {
  const { birthDate } = useAppSelector(selectSettings);
  return (
    <Screen>
      <NavigationBar title="Privacy and data" />
      <OfflineBanner detail="Deleting needs a connection." className="mx-gutter mb-3" />
      <ScrollContent>
        <AnalyticsCard />
        {birthDate !== null && <BirthDateCard birthDate={birthDate} />}
        <SectionHeader title="Deleting your data" />
        <AccountDataSection />
        <ListGroup>
          <WebsiteLinkRow linkName="accountDeletionUrl" subtitle="On our website" />
          <WebsiteLinkRow linkName="privacyUrl" />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
