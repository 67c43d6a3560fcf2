import { PageFrame } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';

export default function HomeScreen() {
  const { t } = useWords();
  const { name } = useMe();
  return <PageFrame title={t('home.greeting', { name: name.split(' ')[0] ?? name })} />;
}
