import {
  areas,
  areaWords,
  formatTimestamp,
  levels,
  type Area,
  type Assessment,
  type EvaluationContent,
} from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { Facts, Inline, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { corners, palette, space } from '@/theme';
import { inWords } from './wording';

type ByArea = Pick<EvaluationContent, 'ratings' | 'comments'>;

/** What the apprentice said of one area, if anything. */
export function OwnView({ area, self }: { area: Area; self?: ByArea }) {
  const { t, say } = useWords();
  const isOwn = useMe().role === 'apprentice';
  const level = self?.ratings[area];
  const value = [level && inWords(level, say), self?.comments[area]].filter(Boolean).join('. ');
  return value ? (
    <Txt variant="supporting" tone="info">
      {t(isOwn ? 'evaluations.yourValue' : 'evaluations.selfValue', { value })}
    </Txt>
  ) : null;
}

export function AssessmentFacts({ assessment, self }: { assessment: ByArea & Partial<Assessment>; self?: ByArea }) {
  const { t, say } = useWords();
  const { ratings, comments, summary, goals, submittedAt, submittedByName, acknowledgedAt, apprenticeComment } =
    assessment;
  const text = (label: string, value?: string | null) => !!value && { label, value, wide: true, long: true };
  return (
    <>
      {areas.map((area) => (
        <View key={area} style={styles.area}>
          <Txt variant="strong">{say(areaWords[area])}</Txt>
          <Inline>
            <View aria-hidden style={styles.meter}>
              {levels.map((level) => (
                <View key={level} style={[styles.step, level <= (ratings[area] ?? 0) && styles.reached]} />
              ))}
            </View>
            <Txt variant="label" color={palette.accent}>
              {inWords(ratings[area], say)}
            </Txt>
          </Inline>
          {!!comments[area] && <Txt selectable>{comments[area]}</Txt>}
          <OwnView area={area} self={self} />
        </View>
      ))}
      <Facts
        items={[
          text(t('evaluations.summary'), summary),
          text(t('evaluations.goals'), goals),
          text(t('evaluations.submitted'), submittedAt && `${formatTimestamp(submittedAt)}, ${submittedByName ?? '–'}`),
          text(t('evaluations.acknowledged'), acknowledgedAt && formatTimestamp(acknowledgedAt)),
          text(t('evaluations.apprenticeComment'), apprenticeComment),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.xs, paddingBottom: space.lg, borderBottomWidth: 1, borderColor: palette.cardBorder },
  meter: { flexDirection: 'row', gap: 3 },
  step: { width: 18, height: 8, borderRadius: corners.round, backgroundColor: palette.cardBorder },
  reached: { backgroundColor: palette.accent },
});
