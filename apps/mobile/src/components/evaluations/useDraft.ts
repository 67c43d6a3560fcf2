import {
  contentFields,
  evaluationContent,
  limits,
  withFieldsFrom,
  type ContentField,
  type Evaluation,
  type EvaluationContent,
} from '@laeretid/domain';
import { useCallback, useEffect, useState } from 'react';
import { confirm } from '@/components/ui';
import { useWords } from '@/i18n';
import { ApiFailure, isOnline, refreshScreen } from '@/services/api';
import { toast } from '@/services/device';
import { submitEvaluation } from '@/services/evaluations';
import { discardQueued, forgetText, keepText, keptText, queueDraft, useQueuedDraft } from '@/services/offline';

export type TypedDraft = { content: EvaluationContent; updatedAt: string };

export const typedDraftKey = (id: string) => `evaluation.${id}`;

const storedDraft = (evaluation: Evaluation): TypedDraft => ({
  content: withFieldsFrom(evaluation, evaluation, contentFields),
  updatedAt: evaluation.updatedAt,
});

/** The form shows what is typed on this device, or else what waits in the queue, or else what the server holds. */
export function useDraft(evaluation: Evaluation) {
  const { t, explain } = useWords();
  const { id, apprenticeName: label } = evaluation;
  const key = typedDraftKey(id);
  const queued = useQueuedDraft(id);
  const [typed, setTyped] = useState(() => keptText<TypedDraft>(key));
  const [refused, setRefused] = useState(false);
  const stored = storedDraft(evaluation).content;
  const { content, updatedAt } = typed ?? queued ?? storedDraft(evaluation);

  const edit = useCallback(
    (change: (content: EvaluationContent) => Partial<EvaluationContent>) =>
      setTyped((now) => {
        const base = now ?? queued ?? storedDraft(evaluation);
        return { updatedAt: base.updatedAt, content: { ...base.content, ...change(base.content) } };
      }),
    [queued, evaluation],
  );

  useEffect(() => {
    if (typed) keepText(key, typed);
    else forgetText(key);
  }, [key, typed]);

  const save = async () => {
    if (!evaluationContent.safeParse(content).success) {
      toast.failed(explain({ code: 'too_long', params: { max: limits.evaluationText } }));
      return undefined;
    }
    try {
      const outcome = await queueDraft({ id, updatedAt, content, label });
      // The form may be gone before the refresh ends, and must not leave saved text behind as unsaved.
      if (JSON.stringify(keptText(key)) === JSON.stringify(typed)) forgetText(key);
      if (outcome.sent) await refreshScreen();
      // What was typed while the request was under way is still unsaved.
      setTyped((now) => (now === typed ? undefined : now));
      return outcome;
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.kind !== 'conflict') throw error;
      setTyped((now) => now ?? { content, updatedAt });
      await refreshScreen();
      setRefused(true);
      return undefined;
    }
  };

  return {
    content,
    stored,
    inConflict: refused || queued?.refusal?.kind === 'conflict',
    hasUnsaved: !!typed,
    edit,
    saveDraft: async () => {
      const outcome = await save();
      if (outcome) toast.done(t(outcome.sent ? 'common.saved' : 'offline.savedOnDevice'));
    },
    submit: async () => {
      if (!isOnline()) throw new ApiFailure('offline');
      const agreed = await confirm({
        title: t('evaluations.submitTitle'),
        message: t('evaluations.submitMessage', { name: label }),
        confirmLabel: t('evaluations.submit'),
      });
      if (!agreed) return;
      const outcome = await save();
      if (!outcome) return;
      if (!outcome.sent) throw new ApiFailure('offline');
      await submitEvaluation(id, outcome.record.updatedAt);
      toast.done(t('evaluations.submitted'));
    },
    /** Goes on from the server's version, taking these fields from it. */
    settle: async (taken: readonly ContentField[]) => {
      setTyped({ content: withFieldsFrom(content, stored, taken), updatedAt: evaluation.updatedAt });
      if (queued) await discardQueued(queued.key);
      setRefused(false);
    },
  };
}

export type Draft = ReturnType<typeof useDraft>;
