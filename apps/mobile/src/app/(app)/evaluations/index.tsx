import { evaluationStatuses, evaluationStatusWords, type EvaluationStatus } from '@laeretid/domain';
import { EvaluationRow } from '@/components/evaluations/EvaluationRow';
import { Filters, ListPage, SelectBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useEvaluations } from '@/services/evaluations';

const dueChoices = ['open', 'soon', 'overdue'] as const;

export default function EvaluationsScreen() {
  const { t, say } = useWords();
  const isStaff = useMe().role !== 'apprentice';
  const [{ due, status, companyId }, setFilters] = useUrlFilters<{
    due: (typeof dueChoices)[number];
    status: EvaluationStatus;
    companyId: string;
  }>();
  const list = useEvaluations({
    due: due || undefined,
    status: status || undefined,
    companyId: companyId || undefined,
  });
  const active = [due, status, companyId].filter(Boolean).length;
  return (
    <ListPage
      title={t('shell.evaluations')}
      list={list}
      filtered={active > 0}
      empty={{ title: t('evaluations.none'), icon: 'evaluation' }}
      renderRow={(row) => <EvaluationRow evaluation={row} named={isStaff} />}
    >
      {isStaff && (
        <Filters active={active} onClear={() => setFilters({ due: '', status: '', companyId: '' })}>
          <SelectBox
            label={t('evaluations.show')}
            emptyLabel={t('common.all')}
            options={dueChoices.map((value) => ({ value, label: t(`evaluations.${value}`) }))}
            value={due ?? ''}
            onChange={(due) => setFilters({ due })}
          />
          <SelectBox
            label={t('common.status')}
            emptyLabel={t('common.all')}
            options={evaluationStatuses.map((value) => ({ value, label: say(evaluationStatusWords[value]) }))}
            value={status ?? ''}
            onChange={(status) => setFilters({ status })}
          />
        </Filters>
      )}
    </ListPage>
  );
}
