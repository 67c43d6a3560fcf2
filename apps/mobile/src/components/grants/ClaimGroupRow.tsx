import { noRateWords, type ClaimGroup } from '@laeretid/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { palette, space } from '@/theme';
import { kroner } from './amounts';
import { differencePill } from './claimWords';
import { PeriodRow } from './PeriodRow';

/** One apprentice in a claim or its review. It opens to show each period's working. */
export function ClaimGroupRow({ group, within }: { group: ClaimGroup; within: 'claim' | 'review' }) {
  const words = useWords();
  const { t, say } = words;
  const { isRoomy } = useViewport();
  const [open, setOpen] = useState(false);
  const { periods } = group;
  const unpriced = periods.filter(({ amountNok }) => amountNok === null).length;
  const isAnswered = within === 'claim' && periods.some(({ status }) => status !== 'claimed');
  const amounts = [
    unpriced < periods.length && kroner(group.amountNok),
    isAnswered && t('grants.statement.received', { amount: kroner(group.receivedNok) }),
  ];

  return (
    <>
      <ListRow
        title={group.apprenticeName}
        subtitle={`${t('grants.periodCount', { count: periods.length })} · ${group.companyName}`}
        detail={amounts.filter(Boolean).join('\n')}
        pills={[
          group.apprenticeDeleted && { label: t('grants.run.deletedPill'), tone: 'attention' },
          unpriced > 0
            ? { label: `${say(noRateWords)} (${unpriced})`, tone: 'attention' }
            : differencePill(group, words),
        ]}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open &&
        periods.map((period) => (
          <View key={period.id} style={[styles.period, isRoomy && styles.indented]}>
            <PeriodRow period={period} within={within} />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  period: { backgroundColor: palette.quiet, borderTopWidth: 1, borderColor: palette.cardBorder },
  indented: { paddingLeft: space.lg, paddingRight: space.xxl },
});
