import { monthsInText, type SkippedGrants } from '@laeretid/domain';
import { Callout } from '@/components/ui';
import { useWords } from '@/i18n';
import { kroner } from './amounts';

/** The months and kroner that a "Grants claimed until" date leaves out. */
export function SkippedGrantsNote({ skipped }: { skipped: SkippedGrants }) {
  const { t, language } = useWords();
  const { firstMonth: from, lastMonth: to, periods, withoutRate, amountNok } = skipped;
  if (!from || !to) return <Callout icon="grant" message={t('grants.skipped.none')} />;
  const months = monthsInText({ from, to }, language);
  const lines = [
    t('grants.skipped.some', { count: periods, months, amount: kroner(amountNok) }),
    ...(withoutRate > 0 ? [t('grants.skipped.withoutRate', { count: withoutRate })] : []),
  ];
  return <Callout icon="grant" tone="attention" message={lines.join('\n')} />;
}
