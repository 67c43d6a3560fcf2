import { isIsoDate, type ImportReport } from '@laeretid/domain';
import { useState } from 'react';
import { SkippedGrantsNote } from '@/components/grants/SkippedGrantsNote';
import { Callout, DateBox, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import type { ImportDates, ImportFlow } from './useImport';

/** The two dates that keep work done in the old system out of this one. Neither has a default. */
export function HandoverPanel({ flow, report }: { flow: ImportFlow; report: ImportReport }) {
  const { t, explain } = useWords();
  const [typingIn, setTypingIn] = useState<keyof ImportDates>();
  const { dates, isChecking } = flow;
  const { skipped, pastDue } = report.evaluations;

  const box = (name: keyof ImportDates) => ({
    optional: true,
    value: dates[name],
    error: dates[name] && !isIsoDate(dates[name]) && typingIn !== name ? explain({ code: 'invalid_date' }) : undefined,
    onBlur: () => setTypingIn(undefined),
    onChange: (date: string) => {
      setTypingIn(name);
      flow.setDates({ ...dates, [name]: date });
    },
  });
  const evaluationSentences = [
    skipped > 0 ? t('imports.evaluations.skipped', { count: skipped }) : t('imports.evaluations.none'),
    pastDue > 0 && t('imports.evaluations.pastDue', { count: pastDue }),
  ];
  const checking = <Callout tone="neutral" message={t('imports.checking')} />;

  return (
    <Panel title={t('imports.handover.title')} subtitle={t('imports.handover.help')}>
      <DateBox
        {...box('evaluationsHandledUntil')}
        label={t('contracts.evaluationsHandledUntil')}
        help={t('imports.evaluations.help')}
      />
      {isChecking ? (
        checking
      ) : (
        <Callout tone={pastDue > 0 ? 'attention' : 'info'} message={evaluationSentences.filter(Boolean).join(' ')} />
      )}
      <DateBox
        {...box('grantsClaimedUntil')}
        label={t('contracts.grantsClaimedUntil')}
        help={t('imports.grants.help')}
      />
      {isIsoDate(dates.grantsClaimedUntil) &&
        (isChecking ? checking : <SkippedGrantsNote skipped={report.skippedGrants} />)}
    </Panel>
  );
}
