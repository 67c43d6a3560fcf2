import {
  evaluationName,
  evaluationStatusWords,
  formatDate,
  hasEnded,
  type Contract,
  type ContractPreview,
  type PlannedEvaluation,
} from '@laeretid/domain';
import { useFormState, useWatch, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { SchemaForm } from '@/components/form';
import { GrantEffectSummary } from '@/components/grants/GrantEffectSummary';
import { ActionButton, Callout, Pile, Spinner } from '@/components/ui';
import { useWords, type Words } from '@/i18n';
import { ApiFailure, describeFailure } from '@/services/api';
import { useContractPreview, type ContractChange } from '@/services/contracts';
import { contractSpan } from './ContractRow';

function EvaluationEffects({ evaluations }: Pick<ContractPreview, 'evaluations'>) {
  const { t, say } = useWords();
  const line = (evaluation: PlannedEvaluation & { from?: string }) =>
    `${say(evaluationName(evaluation))}: ${evaluation.from ? `${formatDate(evaluation.from)} → ` : ''}${formatDate(evaluation.dueDate)}`;
  const withStatus = (evaluation: PlannedEvaluation) =>
    `${line(evaluation)} · ${say(evaluationStatusWords[evaluation.status])}`;
  const effects = (['unfinished', 'removed', 'moved', 'made'] as const).filter((name) => evaluations[name].length > 0);

  if (effects.length === 0) return <Callout icon="evaluation" message={t('contracts.preview.noEvaluations')} />;
  return effects.map((name) => (
    <Callout
      key={name}
      icon="evaluation"
      tone={name === 'unfinished' || name === 'removed' ? 'attention' : 'info'}
      title={t(`contracts.preview.${name}`, { count: evaluations[name].length })}
      message={evaluations[name].map(name === 'unfinished' ? withStatus : line).join('\n')}
    />
  ));
}

function describeOutcome(change: ContractChange, before: Contract, after: Contract, { t }: Words) {
  if (change === 'changeCompany') {
    return t('contracts.preview.next', { company: after.companyName, span: contractSpan(after) });
  }
  if (change === 'resume' && after.endDate !== before.endDate) {
    return t('contracts.preview.newEnd', { from: formatDate(before.endDate), to: formatDate(after.endDate) });
  }
  if (!hasEnded(after.status) || !after.lastDay || after.lastDay === after.endDate) return undefined;
  return after.lastDay < after.startDate
    ? t('contracts.preview.neverBegan')
    : t('contracts.preview.endsEarly', { date: formatDate(after.lastDay), endDate: formatDate(after.endDate) });
}

type Props<Values extends FieldValues, Body> = {
  change: ContractChange;
  contract: Contract;
  form: SchemaForm<Values, Body>;
  /** What to preview, where that is not the form's own values. */
  values?: unknown;
};

/** Follows a form, and says what saving it would do to evaluations and grants. */
export function ChangePreview<Values extends FieldValues, Body>({
  change,
  contract,
  form,
  values,
}: Props<Values, Body>) {
  const words = useWords();
  const { control } = form;
  const typed = useWatch({ control });
  const { errors } = useFormState({ control });
  const { isValid, preview, error, isOutdated, refetch } = useContractPreview(change, contract, values ?? typed, {
    paused: form.isSubmitting,
  });

  if (!isValid) return null;
  if (error) {
    const formTellsIt = !!form.failure || Object.keys(errors).length > 0;
    const retry = error instanceof ApiFailure && error.isPassing && (
      <ActionButton
        compact
        variant="outlined"
        icon="refresh"
        label={words.t('common.retry')}
        onPress={() => refetch()}
      />
    );
    return formTellsIt ? null : <Callout tone="wrong" message={describeFailure(error, words)} action={retry} />;
  }
  if (!preview) return <Spinner />;

  const outcome = describeOutcome(change, contract, preview.contract, words);
  return (
    <View aria-live="polite" aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <Pile gap="sm">
        {outcome && <Callout icon="contract" message={outcome} />}
        {preview.contract.activatedAt && <EvaluationEffects evaluations={preview.evaluations} />}
        {preview.contract.activatedAt && <GrantEffectSummary effect={preview.grants} />}
      </Pile>
    </View>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.6 } });
