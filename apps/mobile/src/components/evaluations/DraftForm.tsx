import { areas, previousEvaluation, selfAssessmentFor, unratedAreas, type Area } from '@laeretid/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Callout, Panel, TextBox, Txt } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { space } from '@/theme';
import { AreaPanel } from './AreaPanel';
import { ConflictChoice } from './ConflictChoice';
import { EvaluationFrame, type EvaluationInContract } from './EvaluationFrame';
import { useDraft, type Draft } from './useDraft';
import { longText } from './wording';

function DraftButtons({ draft, onSubmit }: { draft: Draft; onSubmit?: () => unknown }) {
  const { t } = useWords();
  const { isRoomy } = useViewport();
  const rated = areas.length - unratedAreas(draft.content.ratings).length;
  return (
    <View style={[styles.footer, isRoomy && styles.beside]}>
      <Txt variant="supporting" style={isRoomy && styles.grow}>
        {t('evaluations.rated', { rated, total: areas.length })}
        {draft.hasUnsaved && ` · ${t('evaluations.notSaved')}`}
      </Txt>
      <View style={styles.buttons}>
        <View style={styles.grow}>
          <ActionButton
            variant={onSubmit ? 'outlined' : 'filled'}
            label={t('evaluations.saveDraft')}
            onPress={draft.saveDraft}
          />
        </View>
        {onSubmit && (
          <View style={styles.grow}>
            <ActionButton label={t('evaluations.submit')} onPress={onSubmit} />
          </View>
        )}
      </View>
    </View>
  );
}

export function DraftForm(props: EvaluationInContract) {
  const { evaluation, contract } = props;
  const { t } = useWords();
  const submits = useMe().role === 'company_contact';
  const draft = useDraft(evaluation);
  const { content, edit } = draft;
  const [blocked, setBlocked] = useState<{ area: Area; times: number }>();
  const previous = contract && previousEvaluation(contract, evaluation);
  const self = contract && selfAssessmentFor(contract, evaluation.id);

  const submit = () => {
    const [area] = unratedAreas(content.ratings);
    setBlocked(area && { area, times: (blocked?.times ?? 0) + 1 });
    return area ? undefined : draft.submit();
  };

  if (draft.inConflict) {
    return (
      <EvaluationFrame {...props}>
        <ConflictChoice draft={draft} />
      </EvaluationFrame>
    );
  }
  return (
    <EvaluationFrame {...props} footer={<DraftButtons draft={draft} onSubmit={submits ? submit : undefined} />}>
      {!!previous?.goals && <Callout title={t('evaluations.previousGoals')} message={previous.goals} />}
      {areas.map((area) => (
        <AreaPanel
          key={area}
          area={area}
          level={content.ratings[area]}
          comment={content.comments[area] ?? ''}
          previousLevel={previous?.ratings[area]}
          self={self}
          flagsMissing={!!blocked}
          summons={blocked?.area === area ? blocked.times : 0}
          edit={edit}
        />
      ))}
      <Panel>
        <TextBox
          {...longText}
          optional
          label={t('evaluations.summary')}
          value={content.summary}
          onChange={(summary) => edit(() => ({ summary }))}
        />
        <TextBox
          {...longText}
          optional
          label={t('evaluations.goals')}
          help={t('evaluations.goalsHelp')}
          value={content.goals}
          onChange={(goals) => edit(() => ({ goals }))}
        />
      </Panel>
      <Txt>{t(submits ? 'evaluations.submitHelp' : 'evaluations.companySubmits')}</Txt>
    </EvaluationFrame>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.xs },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
});
