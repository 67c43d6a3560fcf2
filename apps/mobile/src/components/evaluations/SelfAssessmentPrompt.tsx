import {
  areas,
  areaWords,
  evaluationsApi,
  formatDate,
  isRunning,
  selfAssessmentFor,
  type SelfAssessment,
} from '@laeretid/domain';
import { useState } from 'react';
import { ChoiceField, FormDialog, TextField, useSchemaForm } from '@/components/form';
import { useKeptForm } from '@/components/offline';
import { ActionButton, ButtonGroup, Panel, Pile } from '@/components/ui';
import { useWords } from '@/i18n';
import { toast } from '@/services/device';
import { saveSelfAssessment, useContractEvaluations } from '@/services/evaluations';
import { useHome } from '@/services/home';
import { commentLabel, levelOptions, longText } from './wording';

function SelfAssessmentDialog({
  contractId,
  written,
  onClose,
}: {
  contractId: string;
  written?: SelfAssessment;
  onClose: () => void;
}) {
  const words = useWords();
  const { t, say } = words;
  const form = useSchemaForm({
    schema: evaluationsApi.saveSelfAssessment.body,
    defaults: {
      ratings: Object.fromEntries(areas.map((area) => [area, written?.ratings[area] ?? null])),
      comments: Object.fromEntries(areas.map((area) => [area, written?.comments[area] ?? ''])),
      updatedAt: written?.updatedAt ?? null,
    },
    save: (body) => saveSelfAssessment(contractId, body),
    onSaved: () => {
      toast.done(t('common.saved'));
      onClose();
    },
    guarded: false,
  });
  useKeptForm(form, `self-assessment.${contractId}`);
  return (
    <FormDialog form={form} title={t('evaluations.self')} onClose={onClose}>
      {areas.map((area) => (
        <Pile key={area} gap="md">
          <ChoiceField
            form={form}
            name={`ratings.${area}`}
            layout="segments"
            label={say(areaWords[area])}
            options={levelOptions(say)}
          />
          <TextField form={form} name={`comments.${area}`} label={commentLabel(area, words)} {...longText} optional />
        </Pile>
      ))}
    </FormDialog>
  );
}

/** For the apprentice, while an evaluation is coming up. */
export function SelfAssessmentPrompt({ contractId }: { contractId: string }) {
  const { t } = useWords();
  const { data } = useContractEvaluations(contractId);
  const [open, setOpen] = useState(false);
  if (!data?.upcomingDueDate) return null;
  const written = selfAssessmentFor(data, null);
  return (
    <Panel
      title={t('evaluations.self')}
      subtitle={t('evaluations.selfHelp', { date: formatDate(data.upcomingDueDate) })}
    >
      <ButtonGroup>
        <ActionButton
          variant="outlined"
          icon="edit"
          label={t(written ? 'evaluations.selfEdit' : 'evaluations.selfWrite')}
          onPress={() => setOpen(true)}
        />
      </ButtonGroup>
      {open && <SelfAssessmentDialog contractId={contractId} written={written} onClose={() => setOpen(false)} />}
    </Panel>
  );
}

export function OwnSelfAssessments() {
  const { data: home } = useHome();
  const running = home?.view === 'own' ? home.contracts.find(({ status }) => isRunning(status)) : undefined;
  return running ? <SelfAssessmentPrompt contractId={running.id} /> : null;
}
