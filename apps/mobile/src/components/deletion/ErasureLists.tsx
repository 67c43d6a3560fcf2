import { formatDate, type ErasureSummary } from '@laeretid/domain';
import { Callout, Pile } from '@/components/ui';
import { useWords } from '@/i18n';
import { KindList } from './KindList';

/** What an erasure will do or, with `done`, what it did. */
export function ErasureLists({ summary, done }: { summary: ErasureSummary; done?: boolean }) {
  const { t } = useWords();
  const { erased, replaced, kept, keepUntil, retentionYears, hasNamesake } = summary;
  const tense = done ? 'did' : 'will';
  const keepsContracts = kept.some(({ kind }) => kind === 'contracts');
  const until = keepUntil
    ? t('deletion.keptUntil', { date: formatDate(keepUntil) })
    : t(keepsContracts ? 'deletion.keptAfterEnd' : 'deletion.keptWithContracts', { count: retentionYears });
  return (
    <Pile gap="xl">
      <KindList look="erased" title={t(`deletion.${tense}.erased`)} items={erased} />
      <KindList look="replaced" title={t(`deletion.${tense}.replaced`)} items={replaced} />
      <KindList look="kept" title={t('deletion.kept')} items={kept} note={until} />
      {hasNamesake && <Callout message={t('deletion.namesake')} />}
    </Pile>
  );
}
