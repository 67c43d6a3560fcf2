import { evaluationName, evaluationStatusWords, formatDate, isSubmitted, type Contract } from '@laeretid/domain';
import { router } from 'expo-router';
import { ListRow, Pile, RowGroup, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useScheduleOf } from '@/services/contracts';

/** The evaluations that can no longer be submitted once the contract is completed, each a way to finish it first. */
export function UnfinishedEvaluations({ contract, onOpen }: { contract: Contract; onOpen: () => void }) {
  const { t, say } = useWords();
  const unfinished = useScheduleOf(contract).data?.items.filter(({ status }) => !isSubmitted(status));
  if (!unfinished?.length) return null;
  return (
    <Pile gap="xs">
      <Txt variant="strong" heading={3}>
        {t('contracts.complete.unfinished', { count: unfinished.length })}
      </Txt>
      <Txt variant="supporting">{t('contracts.complete.unfinishedHelp')}</Txt>
      <RowGroup bare>
        {unfinished.map((evaluation) => (
          <ListRow
            key={evaluation.id}
            title={`${say(evaluationName(evaluation))}: ${formatDate(evaluation.dueDate)}`}
            pills={[
              {
                label: say(evaluationStatusWords[evaluation.status]),
                tone: evaluation.status === 'overdue' ? 'wrong' : 'neutral',
              },
            ]}
            onPress={() => {
              onOpen();
              router.push(`/evaluations/${evaluation.id}`);
            }}
          />
        ))}
      </RowGroup>
    </Pile>
  );
}
