import { areas, areaWords, formatTimestamp, levelWords, type Assessment, type Level } from '@laeretid/domain';
import { Facts } from '@/components/ui';
import { useWords, type Words } from '@/i18n';

export const inWords = (value: Level | string | undefined, say: Words['say']) =>
  typeof value === 'number' ? `${value} – ${say(levelWords[value])}` : value || '–';

export function AssessmentFacts({ assessment }: { assessment: Assessment }) {
  const { t, say } = useWords();
  const { ratings, comments, summary, goals, submittedAt, submittedByName, acknowledgedAt, apprenticeComment } =
    assessment;
  const text = (label: string, value: string | null) => !!value && { label, value, wide: true, long: true };
  return (
    <Facts
      items={[
        ...areas.map((area) =>
          text(say(areaWords[area]), `${inWords(ratings[area], say)}\n${comments[area] ?? ''}`.trim()),
        ),
        text(t('evaluations.summary'), summary),
        text(t('evaluations.goals'), goals),
        text(t('evaluations.submitted'), submittedAt && `${formatTimestamp(submittedAt)}, ${submittedByName ?? '–'}`),
        text(t('evaluations.acknowledged'), acknowledgedAt && formatTimestamp(acknowledgedAt)),
        text(t('evaluations.apprenticeComment'), apprenticeComment),
      ]}
    />
  );
}
