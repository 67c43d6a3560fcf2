import { evaluationStatuses, evaluationStatusWords, type EvaluationStatus } from '@laeretid/domain';
import { EvaluationRow } from '@/components/evaluations/EvaluationRow';
import { OwnSelfAssessments } from '@/components/evaluations/SelfAssessmentPrompt';
import {
  ActionButton,
  ButtonGroup,
  CheckBox,
  ChoiceBox,
  Filters,
  ListPage,
  RecordBox,
  SelectBox,
} from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { searchCompanies } from '@/services/companies';
import { useEvaluations } from '@/services/evaluations';

const dueChoices = ['open', 'soon', 'overdue', 'all'] as const;

export default function EvaluationsScreen() {
  const { t, say } = useWords();
  const { id, role } = useMe();
  const isStaff = role !== 'apprentice';
  const [{ due, status, companyId, mine }, setFilters] = useUrlFilters<{
    due: (typeof dueChoices)[number];
    status: EvaluationStatus;
    companyId: string;
    mine: 'true';
  }>();
  // Staff come for what is still to be done, which years of finished evaluations would bury.
  const shown = due || (isStaff && !status ? 'open' : 'all');
  const list = useEvaluations({
    due: shown === 'all' ? undefined : shown,
    status: status || undefined,
    companyId: companyId || undefined,
    mine: mine ? true : undefined,
  });
  const active = [status, companyId, mine].filter(Boolean).length;
  return (
    <ListPage
      title={t('shell.evaluations')}
      list={list}
      filtered={active > 0}
      empty={{
        title: t('evaluations.none'),
        message: t(isStaff ? `evaluations.none.${shown}` : 'evaluations.noneSubmitted'),
        icon: 'evaluation',
      }}
      renderRow={(row) => <EvaluationRow evaluation={row} named={isStaff} />}
    >
      {!isStaff && <OwnSelfAssessments />}
      {!isStaff && !!list.data?.length && (
        <ButtonGroup>
          <ActionButton
            variant="outlined"
            label={t('evaluations.allPeriods')}
            href={`/apprentices/${id}/evaluations`}
          />
        </ButtonGroup>
      )}
      {isStaff && (
        <ChoiceBox
          hideLabel
          layout="pills"
          label={t('evaluations.show')}
          options={dueChoices.map((value) => ({
            value,
            label: t(value === 'all' ? 'common.all' : `evaluations.${value}`),
          }))}
          value={shown}
          onChange={(due) => setFilters({ due, status: '' })}
        />
      )}
      {role === 'admin' && (
        <Filters active={active} onClear={() => setFilters({ status: '', companyId: '', mine: '' })}>
          <SelectBox
            label={t('common.status')}
            emptyLabel={t('common.all')}
            options={evaluationStatuses.map((value) => ({ value, label: say(evaluationStatusWords[value]) }))}
            value={status ?? ''}
            onChange={(status) => setFilters({ status, due: 'all' })}
          />
          <RecordBox
            label={t('evaluations.company')}
            emptyLabel={t('common.all')}
            search={searchCompanies}
            valueName={list.data?.[0]?.companyName}
            value={companyId ?? ''}
            onChange={(companyId) => setFilters({ companyId })}
          />
          <CheckBox
            label={t('evaluations.onlyMine')}
            value={!!mine}
            onChange={(on) => setFilters({ mine: on ? 'true' : '' })}
          />
        </Filters>
      )}
    </ListPage>
  );
}
