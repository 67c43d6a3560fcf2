import {
  formatDate,
  formatTimestamp,
  historyActions,
  historyFields,
  type HistoryChange,
  type HistoryEntry,
  type HistoryField,
} from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { kroner } from '@/components/grants/amounts';
import { PagedRows, Txt } from '@/components/ui';
import { useWords, type Words } from '@/i18n';
import { useHistory, type HistorySubject } from '@/services/history';
import { palette, space } from '@/theme';

function describeValues({ field, from, to }: HistoryChange, { t }: Words): string {
  const { kind }: HistoryField = historyFields[field];
  if (kind === 'file') return t(!to ? 'history.fileRemoved' : from ? 'history.fileReplaced' : 'history.fileAdded');
  const show = (value: HistoryChange['to']) => {
    if (value === null) return t('history.noValue');
    if (kind === 'date') return formatDate(String(value));
    if (kind === 'money') return kroner(String(value));
    return kind === 'percent' ? `${value}\u00a0%` : String(value);
  };
  return from === null ? show(to) : `${show(from)} → ${show(to)}`;
}

function Entry({ entry }: { entry: HistoryEntry }) {
  const words = useWords();
  const { t, say } = words;
  const lines = [
    ...entry.changes.map((change) => [say(historyFields[change.field]), describeValues(change, words)]),
    ...(entry.reason ? [[t('common.reason'), entry.reason]] : []),
  ];
  return (
    <View style={styles.entry}>
      <View style={styles.heading}>
        <Txt variant="strong">{say(historyActions[entry.action])}</Txt>
        <Txt variant="supporting">{`${formatTimestamp(entry.at)} · ${entry.actorName ?? t('history.system')}`}</Txt>
      </View>
      <View style={styles.values}>
        {lines.map(([label, value]) => (
          <Txt key={label} selectable variant="supporting" style={styles.value}>
            {`${label}: `}
            <Txt variant="supporting" color={palette.title}>
              {value}
            </Txt>
          </Txt>
        ))}
      </View>
    </View>
  );
}

/** Who did what and when, newest first. For administrators. */
export function HistoryList(subject: HistorySubject) {
  const { t } = useWords();
  return (
    <PagedRows
      list={useHistory(subject)}
      empty={{ icon: 'history', title: t('history.empty') }}
      renderRow={(entry) => <Entry entry={entry} />}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.md, paddingHorizontal: space.lg, gap: 2 },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: 2 },
  value: { flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
});
