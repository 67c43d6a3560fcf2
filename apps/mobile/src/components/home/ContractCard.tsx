import { daysBetween, formatDate, isRunning, todayInOslo, type Contract } from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { ContractPill } from '@/components/contracts/ContractPill';
import { ActionButton, ButtonGroup, Facts, Panel, Pile, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { corners, palette } from '@/theme';

export function ContractCard({ contract }: { contract: Contract }) {
  const { t } = useWords();
  const { id, apprenticeId, trade, companyName, status, startDate, endDate, lastDay, positionPct } = contract;
  const daysLeft = daysBetween(todayInOslo(), endDate);
  const passed = Math.round(100 * Math.min(1, Math.max(0, 1 - daysLeft / daysBetween(startDate, endDate))));

  return (
    <Panel title={trade} subtitle={companyName} aside={<ContractPill status={status} />}>
      {isRunning(status) && (
        <Pile gap="sm">
          <View aria-hidden style={styles.track}>
            <View style={[styles.passed, { width: `${passed}%` }]} />
          </View>
          <Txt variant="label">{t('home.passed', { percent: passed })}</Txt>
        </Pile>
      )}
      <Facts
        items={[
          { label: t('home.start'), value: formatDate(startDate) },
          { label: t('home.lastDay'), value: formatDate(lastDay ?? endDate) },
          { label: t('home.position'), value: `${positionPct}\u00a0%` },
        ]}
      />
      <ButtonGroup>
        <ActionButton
          variant="outlined"
          icon="contract"
          label={t('home.openContract')}
          href={{ pathname: '/apprentices/[id]', params: { id: apprenticeId, contract: id } }}
        />
      </ButtonGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, overflow: 'hidden', borderRadius: corners.round, backgroundColor: palette.accentTint },
  passed: { height: '100%', borderRadius: corners.round, backgroundColor: palette.accent },
});
