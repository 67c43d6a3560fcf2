import { evaluationStatuses, evaluationStatusWords, type EvaluationStatus } from '@laeretid/domain';
import { EvaluationRow } from '@/components/evaluations/EvaluationRow';
import { OwnSelfAssessments } from '@/components/evaluations/SelfAssessmentPrompt';
import { Filters, ListPage, RecordBox, SelectBox, SwitchBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { searchCompanies } from '@/services/companies';
import { useEvaluations } from '@/services/evaluations';

const dueChoices = ['open', 'soon', 'overdue'] as const;

export default function EvaluationsScreen() {
  const { t, say } = useWords();
  const { role } = useMe();
  const isStaff = role !== 'apprentice';
  const [{ due, status, companyId, mine }, setFilters] = useUrlFilters<{
    due: (typeof dueChoices)[number];
    status: EvaluationStatus;
    companyId: string;
    mine: 'true';
  }>();
  const list = useEvaluations({
    due: due || undefined,
    status: status || undefined,
    companyId: companyId || undefined,
    mine: mine ? true : undefined,
  });
  const active = [due, status, companyId, mine].filter(Boolean).length;
  return (
    <ListPage
      title={t('shell.evaluations')}
      list={list}
      filtered={active > 0}
      empty={{
        title: t('evaluations.none'),
        message: t(isStaff ? 'evaluations.noneMessage' : 'evaluations.noneSubmitted'),
        icon: 'evaluation',
      }}
      renderRow={(row) => <EvaluationRow evaluation={row} named={isStaff} />}
    >
      {!isStaff && <OwnSelfAssessments />}
      {isStaff && (
        <Filters active={active} onClear={() => setFilters({ due: '', status: '', companyId: '', mine: '' })}>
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
          {role === 'admin' && (
            <RecordBox
              label={t('evaluations.company')}
              emptyLabel={t('common.all')}
              search={searchCompanies}
              valueName={list.data?.[0]?.companyName}
              value={companyId ?? ''}
              onChange={(companyId) => setFilters({ companyId })}
            />
          )}
          {role === 'admin' && (
            <SwitchBox
              label={t('evaluations.onlyMine')}
              value={!!mine}
              onChange={(on) => setFilters({ mine: on ? 'true' : '' })}
            />
          )}
        </Filters>
      )}
    </ListPage>
  );
}
