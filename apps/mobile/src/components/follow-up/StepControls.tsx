import { nextStepStatusWords, todayInOslo, type NextStep } from '@laeretid/domain';
import { CheckBox, type PillProps } from '@/components/ui';
import { currentWords, useWords } from '@/i18n';
import { reportFailure } from '@/services/api';
import { toast } from '@/services/device';
import { tickOffStep } from '@/services/follow-up';

/** Nothing for a step that is open and not yet due. */
export function useStepPill() {
  const { t, say } = useWords();
  return ({ status, date }: NextStep): PillProps | false => {
    if (status !== 'open') return { label: say(nextStepStatusWords[status]), tone: 'good' };
    const today = todayInOslo();
    if (date < today) return { label: t('followUp.step.late'), tone: 'wrong' };
    return date === today && { label: t('followUp.step.today'), tone: 'attention' };
  };
}

export function StepTick({ noteId, step }: { noteId: string; step: NextStep }) {
  const { t } = useWords();
  const tick = (done: boolean) =>
    void tickOffStep(noteId, done).then(
      () => done && toast.done(currentWords().t('followUp.step.ticked')),
      reportFailure,
    );
  return (
    <CheckBox
      hideLabel
      label={t('followUp.step.tick', { text: step.text })}
      value={step.status === 'done'}
      onChange={tick}
    />
  );
}
