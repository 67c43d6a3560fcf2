import { roleWords } from '@laeretid/domain';
import { DetailsPanel } from '@/components/accounts/DetailsPanel';
import { LanguagePills } from '@/components/accounts/LanguagePills';
import { ActionButton, ButtonGroup, PageFrame, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { signOut } from '@/services/accounts';
import { useMe } from '@/services/api';

export default function ProfileScreen() {
  const { t, say } = useWords();
  const me = useMe();
  return (
    <PageFrame width="form" title={t('shell.profile')} subtitle={`${say(roleWords[me.role])} · ${me.email}`}>
      <DetailsPanel />
      <Panel title={t('accounts.language')} subtitle={t('accounts.profile.languageHelp')}>
        <LanguagePills />
      </Panel>
      <ButtonGroup>
        <ActionButton variant="outlined" icon="signOut" label={t('accounts.signOut')} onPress={signOut} />
      </ButtonGroup>
    </PageFrame>
  );
}
