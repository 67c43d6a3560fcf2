import type { Contract } from '@laeretid/domain';
import type { Href } from 'expo-router';
import { ActionButton, Columns, type GlyphName } from '@/components/ui';
import { useWords, type TextKey } from '@/i18n';
import { useMe } from '@/services/api';

/** From a contract's own page to its parties and to what it holds. */
export function ContractLinks({ contract: { id, apprenticeId, companyId, activatedAt } }: { contract: Contract }) {
  const { t } = useWords();
  const isAdmin = useMe().role === 'admin';
  const tab = (path: '' | '/evaluations' | '/follow-up' | '/grants') =>
    `/apprentices/${apprenticeId}${path}?contract=${id}` as const;
  const link = (icon: GlyphName, label: TextKey, href: Href) => (
    <ActionButton compact variant="outlined" icon={icon} label={t(label)} href={href} />
  );
  return (
    <Columns min={136} gap="sm">
      {link('apprentice', 'people.apprentice', tab(''))}
      {isAdmin && link('company', 'companies.one', `/companies/${companyId}`)}
      {activatedAt && link('evaluation', 'shell.evaluationsTab', tab('/evaluations'))}
      {activatedAt && link('followUp', 'shell.followUp', tab('/follow-up'))}
      {activatedAt && isAdmin && link('grant', 'shell.grants', tab('/grants'))}
    </Columns>
  );
}
