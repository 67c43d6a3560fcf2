import { attentionThresholds, type AttentionSummary } from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Callout, PageSection, Pill, QueryGate, RowGroup, Txt } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { useAttention } from '@/services/contracts';
import { space } from '@/theme';
import { AttentionRow } from './AttentionRow';

function Group({ group, total, items }: AttentionSummary) {
  const { t } = useWords();
  const title = t(`contracts.attention.${group}`, attentionThresholds);
  const isLate = group === 'overdueEvaluations' || group === 'endPassed';
  return (
    <RowGroup>
      <View style={styles.heading}>
        <Txt variant="strong" heading={3} style={styles.title}>
          {title}
        </Txt>
        <Pill label={String(total)} tone={isLate ? 'wrong' : 'attention'} />
      </View>
      {items.map((item) => (
        <AttentionRow key={item.id} group={group} item={item} />
      ))}
      {total > items.length && (
        <ActionButton
          variant="text"
          label={t('contracts.attention.showAll', { count: total })}
          spokenLabel={`${t('contracts.attention.showAll', { count: total })}: ${title}`}
          href={`/contracts/attention?group=${group}`}
        />
      )}
    </RowGroup>
  );
}

/** The administrator's "Needs attention", with its own heading. */
export function AttentionPanel() {
  const { t } = useWords();
  const { isDesktop } = useViewport();
  const columns = isDesktop ? [0, 1] : [0];
  return (
    <PageSection title={t('contracts.attention.title')}>
      <QueryGate query={useAttention()}>
        {({ groups }) =>
          groups.length === 0 ? (
            <Callout tone="good" message={t('contracts.attention.nothing')} />
          ) : (
            <View style={styles.columns}>
              {columns.slice(0, groups.length).map((column) => (
                <View key={column} style={styles.column}>
                  {groups
                    .filter((_, index) => index % columns.length === column)
                    .map((summary) => (
                      <Group key={summary.group} {...summary} />
                    ))}
                </View>
              ))}
            </View>
          )
        }
      </QueryGate>
    </PageSection>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.lg },
  column: { flex: 1, gap: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  title: { flex: 1 },
});
