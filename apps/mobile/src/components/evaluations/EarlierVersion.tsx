import { evaluationName, formatTimestamp, type EvaluationVersion } from '@laeretid/domain';
import { useState } from 'react';
import { Dialog, ListRow } from '@/components/ui';
import { useWords } from '@/i18n';
import { AssessmentFacts } from './AssessmentFacts';

export function EarlierVersion({ version }: { version: EvaluationVersion }) {
  const { t, say } = useWords();
  const [open, setOpen] = useState(false);
  const title = t('evaluations.version', { time: formatTimestamp(version.reopenedAt) });
  return (
    <>
      <ListRow icon="history" title={say(evaluationName(version))} subtitle={title} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <AssessmentFacts assessment={version} />
        </Dialog>
      )}
    </>
  );
}
