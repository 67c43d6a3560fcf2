import { useState } from 'react';
import { ActionButton, Callout, Panel, TextBox, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { connectToServer, hostOf, readServerAddress } from '@/services/accounts';
import { useSession } from '@/services/api';
import { EntryPage } from './EntryPage';

function useConnecting(typed: string, onConnected?: () => void) {
  const { t } = useWords();
  const [fault, setFault] = useState<'invalid' | 'insecure' | 'silent'>();
  const connect = async () => {
    const address = readServerAddress(typed);
    if ('fault' in address) return setFault(address.fault);
    if (await connectToServer(address.origin)) onConnected?.();
    else setFault('silent');
  };
  return { connect, error: fault && t(`accounts.server.${fault}`) };
}

/** Asks the phone app's user where their office's server is. */
export function ServerForm({ onConnected }: { onConnected?: () => void }) {
  const { t } = useWords();
  const [typed, setTyped] = useState(useSession((session) => session.server) ?? '');
  const { connect, error } = useConnecting(typed, onConnected);
  return (
    <EntryPage title={t('accounts.server.title')} subtitle={t('accounts.server.subtitle')}>
      <Panel>
        <TextBox
          kind="url"
          label={t('accounts.server.address')}
          help={t('accounts.server.help')}
          value={typed}
          onChange={setTyped}
          onEnter={connect}
          error={error}
        />
        <ActionButton label={t('accounts.server.connect')} onPress={connect} />
      </Panel>
    </EntryPage>
  );
}

/** Anyone can make a link, so its server is not contacted until the person has seen the address. */
export function ServerConfirmation({ offered }: { offered: string }) {
  const { t } = useWords();
  const { server, token } = useSession();
  const { connect, error } = useConnecting(offered);
  const address = readServerAddress(offered);
  return (
    <EntryPage title={t('accounts.server.confirmTitle')} subtitle={t('accounts.server.confirm')}>
      <Panel>
        <Txt variant="section">{'origin' in address ? hostOf(address.origin) : offered}</Txt>
        {!!token && !!server && (
          <Callout tone="attention" message={t('accounts.server.signsOut', { host: hostOf(server) })} />
        )}
        {!!error && <Callout tone="wrong" message={error} />}
        <ActionButton label={t('accounts.server.connect')} onPress={connect} />
        <ActionButton variant="text" label={t('common.cancel')} href="/" />
      </Panel>
    </EntryPage>
  );
}
