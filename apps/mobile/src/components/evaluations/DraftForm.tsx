import {
  areas,
  areaWords,
  limits,
  unratedAreas,
  type Area,
  type Evaluation,
  type SelfAssessment,
} from '@laeretid/domain';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { ActionButton, ButtonGroup, Callout, ChoiceBox, Panel, Pile, TextBox, useReveal } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { inWords, OwnView } from './AssessmentFacts';
import { ConflictChoice } from './ConflictChoice';
import { levelOptions } from './levelOptions';
import { useDraft } from './useDraft';

const long = { multiline: true, limit: limits.evaluationText };

export function DraftForm({
  evaluation,
  previous,
  self,
}: {
  evaluation: Evaluation;
  previous?: Evaluation;
  self?: SelfAssessment;
}) {
  const { t, say, explain } = useWords();
  const submits = useMe().role === 'company_contact';
  const draft = useDraft(evaluation);
  const { content, edit } = draft;
  const [triedSubmit, setTriedSubmit] = useState(false);
  const panels = useRef<Partial<Record<Area, View | null>>>({});
  const reveal = useReveal();

  const submit = () => {
    setTriedSubmit(true);
    const [missing] = unratedAreas(content.ratings);
    return missing ? reveal(panels.current[missing] ?? null) : draft.submit();
  };

  if (draft.inConflict) return <ConflictChoice draft={draft} />;
  return (
    <Pile>
      {!!previous?.goals && <Callout title={t('evaluations.previousGoals')} message={previous.goals} />}
      {areas.map((area) => (
        <View key={area} collapsable={false} ref={(view) => void (panels.current[area] = view)}>
          <Panel
            title={say(areaWords[area])}
            subtitle={previous && t('evaluations.previous', { value: inWords(previous.ratings[area], say) })}
          >
            <OwnView area={area} self={self} />
            <ChoiceBox
              hideLabel
              layout="segments"
              label={say(areaWords[area])}
              error={triedSubmit && !content.ratings[area] ? explain({ code: 'level_missing' }) : undefined}
              options={levelOptions(say)}
              value={content.ratings[area]}
              onChange={(level) => edit({ ratings: { ...content.ratings, [area]: level } })}
            />
            <TextBox
              {...long}
              label={t('evaluations.comment', { area: say(areaWords[area]) })}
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
        <TextBox {...long} label={t('evaluations.goals')} value={content.goals} onChange={(goals) => edit({ goals })} />
      </Panel>
      <ButtonGroup>
        {submits && <ActionButton label={t('evaluations.submit')} onPress={submit} />}
        <ActionButton
          variant={submits ? 'outlined' : 'filled'}
          label={t('evaluations.saveDraft')}
          onPress={draft.saveDraft}
        />
      </ButtonGroup>
    </Pile>
  );
}
