import { formatNok, grantStatuses, grantStatusWords, type GrantTotals } from '@laeretid/domain';
import type { Href } from 'expo-router';
import { StyleSheet } from 'react-native';
import { FiguresTable, Touch, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { measures, palette, space } from '@/theme';

type Props = {
  label: string;
  first: { title: string; minWidth: number };
  rows: { key: string; name: string; href?: Href; totals: GrantTotals }[];
  total?: GrantTotals;
};

const figuresOf = (totals: GrantTotals) =>
  [...grantStatuses.map((status) => totals[status]), totals.received].map(formatNok);

export function TotalsTable({ label, first, rows, total }: Props) {
  const { t, say } = useWords();
  const titles = [...grantStatuses.map((status) => say(grantStatusWords[status])), t('grants.received')];
  const nameCell = (name: string, href?: Href) =>
    href ? (
      <Touch href={href} style={styles.link}>
        <Txt variant="label" color={palette.accent}>
          {name}
        </Txt>
      </Touch>
    ) : (
      name
    );
  return (
    <FiguresTable
      label={label}
      columns={[first, ...titles.map((title) => ({ title, numeric: true, minWidth: 120 }))]}
      rows={rows.map(({ key, name, href, totals }) => ({ key, cells: [nameCell(name, href), ...figuresOf(totals)] }))}
      totals={total && [t('grants.total'), ...figuresOf(total)]}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'stretch', minHeight: measures.touch, justifyContent: 'center', marginVertical: -space.md },
});
