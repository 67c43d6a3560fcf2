import {
  areas,
  areaWords,
  formatTimestamp,
  levelWords,
  type Area,
  type Assessment,
  type EvaluationContent,
  type Level,
} from '@laeretid/domain';
import { Facts, Pile, Txt } from '@/components/ui';
import { useWords, type Words } from '@/i18n';

type ByArea = Pick<EvaluationContent, 'ratings' | 'comments'>;

export const inWords = (value: Level | string | undefined, say: Words['say']) =>
  typeof value === 'number' ? `${value} – ${say(levelWords[value])}` : value || '–';

/** What the apprentice said of one area, if anything. */
export function OwnView({ area, self }: { area: Area; self?: ByArea }) {
  const { t, say } = useWords();
  const level = self?.ratings[area];
  const value = [level && inWords(level, say), self?.comments[area]].filter(Boolean).join('. ');
  return value ? (
    <Txt variant="supporting" tone="info">
      {t('evaluations.selfValue', { value })}
    </Txt>
  ) : null;
}

export function AssessmentFacts({ assessment, self }: { assessment: ByArea & Partial<Assessment>; self?: ByArea }) {
  const { t, say } = useWords();
  const { ratings, comments, summary, goals, submittedAt, submittedByName, acknowledgedAt, apprenticeComment } =
    assessment;
  const text = (label: string, value?: string | null) => !!value && { label, value, wide: true, long: true };
  const ofArea = (area: Area) => (
    <Pile gap="xs">
      <Txt variant="strong">{inWords(ratings[area], say)}</Txt>
      {!!comments[area] && <Txt selectable>{comments[area]}</Txt>}
      <OwnView area={area} self={self} />
    </Pile>
  );
  return (
    <Facts
      items={[
        ...areas.map((area) => ({ label: say(areaWords[area]), value: ofArea(area), wide: true })),
        text(t('evaluations.summary'), summary),
        text(t('evaluations.goals'), goals),
        text(t('evaluations.submitted'), submittedAt && `${formatTimestamp(submittedAt)}, ${submittedByName ?? '–'}`),
        text(t('evaluations.acknowledged'), acknowledgedAt && formatTimestamp(acknowledgedAt)),
        text(t('evaluations.apprenticeComment'), apprenticeComment),
      ]}
    />
  );
}
