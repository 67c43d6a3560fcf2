import { formatNok, grantStatuses, grantStatusWords, type GrantTotals } from '@laeretid/domain';
import type { Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { FiguresTable, Touch, Txt } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { measures, palette, space } from '@/theme';
import { isZero } from './amounts';

type Props = {
  label: string;
  nameTitle: string;
  rows: { key: string; name: string; href?: Href; totals: GrantTotals }[];
  total?: GrantTotals;
};

const amountsOf = (totals: GrantTotals) => [...grantStatuses.map((status) => totals[status]), totals.received];
const figuresOf = (totals: GrantTotals) => amountsOf(totals).map(formatNok);

/** Six columns do not fit a phone, so there each row lists its amounts that are not zero. */
export function TotalsTable({ label, nameTitle, rows, total }: Props) {
  const { t, say } = useWords();
  const { isRoomy, isDesktop } = useViewport();
  const titles = [...grantStatuses.map((status) => say(grantStatusWords[status])), t('grants.received')];
  const nameCell = (name: string, href?: Href) =>
    href ? (
      <Touch href={href} style={styles.link}>
        <Txt variant="label" color={palette.accent}>
          {name}
        </Txt>
      </Touch>
    ) : (
      <Txt variant="label">{name}</Txt>
    );

  if (!isRoomy) {
    const listed: Props['rows'] = total ? [...rows, { key: 'total', name: t('grants.total'), totals: total }] : rows;
    return (
      <View role="list" aria-label={label}>
        {listed.map(({ key, name, href, totals }) => (
          <View key={key} role="listitem" style={styles.item}>
            {nameCell(name, href)}
            {amountsOf(totals).map(
              (amount, index) =>
                !isZero(amount) && (
                  <View key={index} style={styles.amount}>
                    <Txt variant="supporting">{titles[index]}</Txt>
                    <Txt variant="supporting" color={palette.title} style={styles.figure}>
                      {formatNok(amount)}
                    </Txt>
                  </View>
                ),
            )}
          </View>
        ))}
      </View>
    );
  }
  return (
    <FiguresTable
      label={label}
      columns={[
        { title: nameTitle, minWidth: isDesktop ? 220 : 124 },
        ...titles.map((title) => ({ title, numeric: true, minWidth: isDesktop ? 120 : 112 })),
      ]}
      rows={rows.map(({ key, name, href, totals }) => ({ key, cells: [nameCell(name, href), ...figuresOf(totals)] }))}
      totals={total && [t('grants.total'), ...figuresOf(total)]}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: 2, paddingVertical: space.md, borderTopWidth: 1, borderColor: palette.cardBorder },
  amount: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  figure: { fontVariant: ['tabular-nums'] },
  link: { alignSelf: 'stretch', minHeight: measures.touch, justifyContent: 'center', marginVertical: -space.md },
});
