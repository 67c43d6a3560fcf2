import {
  daysBetween,
  dueSoonDays,
  evaluationStatusWords,
  formatDate,
  todayInOslo,
  type HomeContract,
} from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { contractPill } from '@/components/contracts/ContractPill';
import {
  ActionButton,
  Blank,
  Columns,
  CounterTile,
  ListRow,
  PageSection,
  Panel,
  RowGroup,
  type PillProps,
} from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { space } from '@/theme';
import { UnreadTile } from './UnreadTile';

function urgencyOf({ status, nextEvaluation }: HomeContract) {
  if (status !== 'active' || !nextEvaluation) return undefined;
  const daysLeft = daysBetween(todayInOslo(), nextEvaluation.dueDate);
  if (daysLeft < 0) return 'overdue';
  return daysLeft <= dueSoonDays ? 'soon' : undefined;
}

const dueOrder = ({ status, nextEvaluation }: HomeContract) =>
  (status === 'active' && nextEvaluation?.dueDate) || '9999';

/** A contact's apprentices, the one whose evaluation is due first at the top. */
export function CompanyOverview({ contracts, unreadMessages }: { contracts: HomeContract[]; unreadMessages: number }) {
  const { t } = useWords();
  const byDueDate = [...contracts].sort((a, b) => dueOrder(a).localeCompare(dueOrder(b)));
  const waiting = contracts.filter(urgencyOf);
  return (
    <>
      <Columns min={130} gap="md">
        <CounterTile
          icon="evaluation"
          tone={waiting.some((contract) => urgencyOf(contract) === 'overdue') ? 'wrong' : 'attention'}
          label={t('home.toEvaluate')}
          value={waiting.length}
          href="/evaluations"
        />
        <UnreadTile count={unreadMessages} />
      </Columns>
      {contracts.length === 0 ? (
        <Panel>
          <Blank icon="apprentice" title={t('home.empty.title')} message={t('home.empty.company_contact')} />
        </Panel>
      ) : (
        <PageSection title={t('home.yourApprentices')}>
          <RowGroup>
            {byDueDate.map((contract) => (
              <ApprenticeRow key={contract.id} contract={contract} />
            ))}
          </RowGroup>
        </PageSection>
      )}
    </>
  );
}

function ApprenticeRow({ contract }: { contract: HomeContract }) {
  const words = useWords();
  const { t, say } = words;
  const { isRoomy } = useViewport();
  const { apprenticeId, apprenticeName, apprenticeDeleted, trade, status, nextEvaluation: next } = contract;
  const urgency = urgencyOf(contract);
  const due = next ? t('home.nextEvaluationOn', { date: formatDate(next.dueDate) }) : t('home.noEvaluation');
  const pills: Record<'overdue' | 'soon', PillProps> = {
    overdue: { label: say(evaluationStatusWords.overdue), tone: 'wrong' },
    soon: { label: t('home.dueSoon.pill'), tone: 'attention' },
  };
  return (
    <ListRow
      title={apprenticeName}
      // Beside a pill and a button, a column for the date would leave the name no room.
      subtitle={isRoomy ? `${trade}\n${due}` : trade}
      detail={isRoomy ? null : due}
      pills={[urgency ? pills[urgency] : status !== 'active' && contractPill(status, words)]}
      href={`/apprentices/${apprenticeId}`}
      trailing={
        urgency &&
        next?.id &&
        !apprenticeDeleted && (
          <View style={!isRoomy && styles.under}>
            <ActionButton
              compact
              variant="outlined"
              icon="edit"
              label={t('home.fillIn')}
              spokenLabel={`${t('home.fillIn')}: ${apprenticeName}`}
              href={`/evaluations/${next.id}`}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  under: { marginTop: -space.sm, marginBottom: space.sm },
});
