import { formatDate, todayInOslo } from '@laeretid/domain';
import { NextStepsPanel } from '@/components/follow-up/NextStepsPanel';
import { ApprenticeOverview } from '@/components/home/ApprenticeOverview';
import { CompanyOverview } from '@/components/home/CompanyOverview';
import { OfficeOverview } from '@/components/home/OfficeOverview';
import { WaitingPanel } from '@/components/offline/WaitingPanel';
import { ActionButton, PageFrame, QueryGate } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useCompany } from '@/services/companies';
import { useHome } from '@/services/home';

export default function HomeScreen() {
  const { t } = useWords();
  const { isRoomy } = useViewport();
  const { name, role, orgId } = useMe();
  const home = useHome();
  const organisation = useCompany(orgId).data;
  const OwnOverview = role === 'apprentice' ? ApprenticeOverview : CompanyOverview;

  return (
    <PageFrame
      width={role === 'apprentice' ? 'form' : 'content'}
      title={t('home.greeting', { name: name.split(' ')[0] ?? name })}
      subtitle={[organisation?.name, formatDate(todayInOslo())].filter(Boolean).join(' · ')}
      actions={
        isRoomy &&
        home.data?.view === 'office' &&
        home.data.hasApprentices && (
          <ActionButton icon="add" label={t('people.addApprentice')} href="/apprentices/new" />
        )
      }
    >
      <WaitingPanel />
      <QueryGate query={home}>
        {(loaded) => (loaded.view === 'office' ? <OfficeOverview home={loaded} /> : <OwnOverview {...loaded} />)}
      </QueryGate>
      <NextStepsPanel />
    </PageFrame>
  );
}
