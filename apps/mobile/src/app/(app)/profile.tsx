import { roleWords } from '@laeretid/domain';
import { useState } from 'react';
import { DetailsPanel } from '@/components/accounts/DetailsPanel';
import { LanguagePills } from '@/components/accounts/LanguagePills';
import { PasswordDialog } from '@/components/accounts/PasswordDialog';
import { MyDataPanel } from '@/components/deletion/MyDataPanel';
import { NoticeSettingsPanel } from '@/components/notices/NoticeSettingsPanel';
import { ActionButton, ButtonGroup, PageFrame, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { signOut } from '@/services/accounts';
import { useMe } from '@/services/api';

export default function ProfileScreen() {
  const { t, say } = useWords();
  const me = useMe();
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <PageFrame width="form" title={t('shell.profile')} subtitle={`${say(roleWords[me.role])} · ${me.email}`}>
      <DetailsPanel />
      <Panel title={t('accounts.language')} subtitle={t('accounts.profile.languageHelp')}>
        <LanguagePills />
      </Panel>
      <NoticeSettingsPanel />
      <ButtonGroup>
        <ActionButton
          variant="outlined"
          icon="key"
          label={t('accounts.password.change')}
          onPress={() => setChangingPassword(true)}
        />
        <ActionButton variant="outlined" icon="signOut" label={t('accounts.signOut')} onPress={signOut} />
      </ButtonGroup>
      <MyDataPanel />
      {changingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
    </PageFrame>
  );
}
