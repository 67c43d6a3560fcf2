import {
  areas,
  areaWords,
  contentFields,
  differingFields,
  evaluationContent,
  fieldValue,
  levels,
  levelWords,
  limits,
  splitField,
  unratedAreas,
  withFieldsFrom,
  type ContentField,
  type Evaluation,
  type EvaluationContent,
} from '@laeretid/domain';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { ActionButton, ButtonGroup, Callout, ChoiceBox, Panel, Pile, TextBox, useReveal } from '@/components/ui';
import { useWords } from '@/i18n';
import { ApiFailure, isOnline, refreshScreen, useMe } from '@/services/api';
import { toast } from '@/services/device';
import { submitEvaluation } from '@/services/evaluations';
import { discardQueued, forgetText, keepText, keptText, queueDraft, useQueuedDraft } from '@/services/offline';
import { inWords } from './AssessmentFacts';

type Draft = { content: EvaluationContent; updatedAt: string };

export function DraftForm({ evaluation, previous }: { evaluation: Evaluation; previous?: Evaluation }) {
  const { t, say, explain } = useWords();
  const { role } = useMe();
  const { id, apprenticeName: label } = evaluation;
  const key = `evaluation.${id}`;
  const queued = useQueuedDraft(id);
  const [typed, setTyped] = useState(() => keptText<Draft>(key));
  const [refused, setRefused] = useState(false);
  const [taken, setTaken] = useState<ContentField[]>([]);
  const [triedSubmit, setTriedSubmit] = useState(false);
  const panels = useRef<Record<string, View | null>>({});
  const reveal = useReveal();
  const stored = withFieldsFrom(evaluation, evaluation, contentFields);
  const { content, updatedAt } = typed ?? queued ?? { content: stored, updatedAt: evaluation.updatedAt };

  useEffect(() => {
    if (typed) keepText(key, typed);
    else forgetText(key);
  }, [key, typed]);

  const edit = (changes: Partial<EvaluationContent>) => setTyped({ updatedAt, content: { ...content, ...changes } });

  const save = async () => {
    if (!evaluationContent.safeParse(content).success)
      return toast.failed(explain({ code: 'too_long', params: { max: limits.evaluationText } }));
    try {
      const outcome = await queueDraft({ id, updatedAt, content, label });
      await refreshScreen();
      // What was typed while the request was under way is still unsaved.
      setTyped((now) => (now === typed ? undefined : now));
      return outcome;
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.kind !== 'conflict') throw error;
      setTyped((now) => now ?? { content, updatedAt });
      await refreshScreen();
      setRefused(true);
    }
  };
  const saveDraft = async () => {
    const outcome = await save();
    if (outcome) toast.done(t(outcome.sent ? 'common.saved' : 'offline.savedOnDevice'));
  };
  const submit = async () => {
    setTriedSubmit(true);
    const [missing] = unratedAreas(content.ratings);
    if (missing) return reveal(panels.current[missing] ?? null);
    if (!isOnline()) throw new ApiFailure('offline');
    const outcome = await save();
    if (!outcome) return;
    if (!outcome.sent) throw new ApiFailure('offline');
    await submitEvaluation(id, outcome.record.updatedAt);
  };
  const settle = async () => {
    setTyped({ content: withFieldsFrom(content, stored, taken), updatedAt: evaluation.updatedAt });
    if (queued) await discardQueued(queued.key);
    setTaken([]);
    setRefused(false);
  };
  const nameOf = (field: ContentField) => {
    const [part, area] = splitField(field);
    if (!area) return t(`evaluations.${part}`);
    return part === 'ratings' ? say(areaWords[area]) : t('evaluations.comment', { area: say(areaWords[area]) });
  };
  const lastTime = (field: ContentField) =>
    previous && t('evaluations.previous', { value: inWords(fieldValue(previous, field), say) });
  const long = { multiline: true, limit: limits.evaluationText };

  if (refused || queued?.refusal?.kind === 'conflict') {
    return (
      <Panel>
        <Callout tone="wrong" message={explain({ code: 'stale' })} />
        {differingFields(content, stored).map((field) => (
          <ChoiceBox
            key={field}
            label={nameOf(field)}
            value={taken.includes(field) ? 'theirs' : 'mine'}
            onChange={(side) =>
              setTaken(side === 'theirs' ? [...taken, field] : taken.filter((other) => other !== field))
            }
            options={(['mine', 'theirs'] as const).map((side) => ({
              value: side,
              label: t(`evaluations.${side}`),
              hint: inWords(fieldValue(side === 'mine' ? content : stored, field), say),
            }))}
          />
        ))}
        <ActionButton label={t('evaluations.useChoices')} onPress={settle} />
      </Panel>
    );
  }
  return (
    <Pile>
      {areas.map((area) => (
        <View key={area} collapsable={false} ref={(view) => void (panels.current[area] = view)}>
          <Panel title={say(areaWords[area])}>
            <ChoiceBox
              hideLabel
              layout="segments"
              label={say(areaWords[area])}
              help={lastTime(`ratings.${area}`)}
              error={triedSubmit && !content.ratings[area] ? explain({ code: 'level_missing' }) : undefined}
              options={levels.map((level) => ({ value: level, label: String(level), hint: say(levelWords[level]) }))}
              value={content.ratings[area]}
              onChange={(level) => edit({ ratings: { ...content.ratings, [area]: level } })}
            />
            <TextBox
              {...long}
              label={nameOf(`comments.${area}`)}
              value={content.comments[area] ?? ''}
              onChange={(text) => edit({ comments: { ...content.comments, [area]: text } })}
            />
          </Panel>
        </View>
      ))}
      <Panel>
        <TextBox
          {...long}
          label={t('evaluations.summary')}
          value={content.summary}
          onChange={(summary) => edit({ summary })}
        />
        <TextBox
          {...long}
          label={t('evaluations.goals')}
          help={lastTime('goals')}
          value={content.goals}
          onChange={(goals) => edit({ goals })}
        />
      </Panel>
      <ButtonGroup>
        {role === 'company_contact' && <ActionButton label={t('evaluations.submit')} onPress={submit} />}
        <ActionButton
          variant={role === 'admin' ? 'filled' : 'outlined'}
          label={t('evaluations.saveDraft')}
          onPress={saveDraft}
        />
      </ButtonGroup>
    </Pile>
  );
}
