import { Redirect } from 'expo-router';
import { useDestinations } from '@/components/shell';
import { ListRow, PageFrame, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';

export default function MoreScreen() {
  const { t } = useWords();
  const { overflow } = useDestinations();
  if (overflow.length === 0) return <Redirect href="/" />;
  return (
    <PageFrame width="form" title={t('shell.more')}>
      <RowGroup>
        {overflow.map(({ href, icon, label, Badge }) => (
          <ListRow key={href} href={href} icon={icon} title={t(label)} badge={Badge && <Badge />} />
        ))}
      </RowGroup>
    </PageFrame>
  );
}
