import { noRateWords } from '@laeretid/domain';
import type { ReactNode } from 'react';
import { ActionButton, Callout } from '@/components/ui';
import { useWords } from '@/i18n';

export function NoRateNote({ message, children }: { message: string; children?: ReactNode }) {
  const { t, say } = useWords();
  const actions = (
    <>
      <ActionButton compact variant="outlined" label={t('grants.noRate.action')} href="/grants/rates" />
      {children}
    </>
  );
  return <Callout tone="attention" title={say(noRateWords)} message={message} action={actions} />;
}
