import { formatNok, noRateWords, type ClaimGroup } from '@laeretid/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, Inline, Pill, Touch, Txt } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { palette, space } from '@/theme';
import { isZero, kroner, signed } from './amounts';
import { PeriodRow } from './PeriodRow';

/** One apprentice in a claim or its review. It opens to show each period's working. */
export function ClaimGroupRow({ group, within }: { group: ClaimGroup; within: 'claim' | 'review' }) {
  const { t, say } = useWords();
  const { isRoomy } = useViewport();
  const [open, setOpen] = useState(false);
  const unpriced = group.periods.filter(({ amountNok }) => amountNok === null).length;
  const isAnswered = within === 'claim' && group.periods.some(({ status }) => status !== 'claimed');
  const pills = [
    group.apprenticeDeleted && <Pill key="deleted" tone="attention" label={t('grants.run.deletedPill')} />,
    unpriced > 0 && <Pill key="rate" tone="attention" label={`${say(noRateWords)} (${unpriced})`} />,
    !isZero(group.differenceNok) && (
      <Pill key="difference" tone="wrong" label={`${t('grants.difference')} ${signed(group.differenceNok)}`} />
    ),
  ].filter(Boolean);
  const flags = pills.length > 0 && <Inline gap="xs">{pills}</Inline>;

  return (
    <>
      <Touch aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head} activeStyle={styles.active}>
        <View style={styles.names}>
          <Txt variant="strong">{group.apprenticeName}</Txt>
          <Txt variant="supporting">{`${group.companyName} · ${t('grants.periodCount', { count: group.periods.length })}`}</Txt>
          {!isRoomy && flags}
        </View>
        {isRoomy && flags}
        <View style={styles.figures}>
          {unpriced < group.periods.length && (
            <Txt variant="strong" style={styles.amount}>
              {kroner(group.amountNok)}
            </Txt>
          )}
          {isAnswered && (
            <Txt variant="supporting">{t('grants.statement.received', { amount: formatNok(group.receivedNok) })}</Txt>
          )}
        </View>
        <Glyph name={open ? 'up' : 'down'} color={palette.fieldBorder} />
      </Touch>
      {open &&
        group.periods.map((period) => (
          <View key={period.id} style={[styles.period, isRoomy && styles.indented]}>
            <PeriodRow period={period} within={within} />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  active: { backgroundColor: palette.caution },
  names: { flex: 1, gap: 2 },
  figures: { minWidth: 104, alignItems: 'flex-end' },
  amount: { fontVariant: ['tabular-nums'] },
  period: { backgroundColor: palette.quiet, borderTopWidth: 1, borderColor: palette.cardBorder },
  indented: { paddingLeft: space.lg, paddingRight: space.xxl },
});
