import { formatDate } from '@laeretid/domain';
import { ListRow, PagedRows, PageSection } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useOwnNextSteps } from '@/services/follow-up';
import { logHref } from './links';
import { StepTick, useStepPill } from './StepControls';

/** The open steps that the signed-in person is responsible for. Draws nothing when there are none. */
export function NextStepsPanel() {
  const { t } = useWords();
  const { role } = useMe();
  const pillOf = useStepPill();
  const steps = useOwnNextSteps();
  if (!steps.data?.length) return null;
  return (
    <PageSection title={t('followUp.step.mine')}>
      <PagedRows
        list={steps}
        empty={{ title: t('followUp.step.mine') }}
        renderRow={(note) =>
          note.nextStep && (
            <ListRow
              title={note.nextStep.text}
              subtitle={role === 'apprentice' ? note.authorName : `${note.apprenticeName} · ${note.companyName}`}
              detail={formatDate(note.nextStep.date)}
              pills={[pillOf(note.nextStep)]}
              leading={!note.readOnly && <StepTick noteId={note.id} step={note.nextStep} />}
              href={logHref(note)}
            />
          )
        }
      />
    </PageSection>
  );
}
