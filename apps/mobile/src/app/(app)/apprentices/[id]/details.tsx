import { useApprenticeship } from '@/components/people/apprenticeship';
import { PersonPanels } from '@/components/people/PersonPanels';
import { Blank } from '@/components/ui';
import { useWords } from '@/i18n';

export default function ApprenticeDetailsTab() {
  const { t } = useWords();
  const { person } = useApprenticeship();
  if (!person) return <Blank icon="lock" title={t('people.former.title')} message={t('people.former.message')} />;
  return <PersonPanels person={person} />;
}
