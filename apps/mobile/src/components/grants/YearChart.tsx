import { formatNok, grantStatusWords, monthName, type GrantStatus, type GrantTotals } from '@laeretid/domain';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Inline, Pile, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { palette, space, tones } from '@/theme';

const HEIGHT = 260;

/** From the bottom of a bar to its top. */
const layers: { status: GrantStatus; color: string }[] = [
  { status: 'paid', color: tones.good.ink },
  { status: 'claimed', color: tones.info.ink },
  { status: 'expected', color: palette.cautionBorder },
  { status: 'rejected', color: tones.wrong.ink },
];

const theme = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.cardBorder,
  text: palette.body,
  mutedText: palette.supporting,
  typography: { fontFamily: Platform.select({ web: 'system-ui, sans-serif' }), axisLabelSize: 12 },
};

const axisAmount = (kroner: number) =>
  kroner >= 1e6 ? `${String(kroner / 1e6).replace('.', ',')} mill.` : formatNok(kroner.toFixed(2)).slice(0, -3);

type Props = { year: number; months: (GrantTotals & { month: number })[]; onPressMonth: (month: number) => void };

export function YearChart({ year, months, onPressMonth }: Props) {
  const { t, say, language } = useWords();
  const [width, setWidth] = useState(0);
  const data = months.map(({ month, expected, claimed, paid, rejected }) => ({
    month: monthName(month, language),
    expected: Number(expected),
    claimed: Number(claimed),
    paid: Number(paid),
    rejected: Number(rejected),
  }));
  return (
    <Pile gap="sm">
      <View
        role="img"
        aria-label={t('grants.year.chart', { year })}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <BarChart
              data={data}
              xKey="month"
              series={layers.map(({ status, color }) => ({ yKey: status, color }))}
              mode="stacked"
              width={width}
              height={HEIGHT}
              theme={theme}
              legend={false}
              tooltip={false}
              barRadius={2}
              labelStrategy="show"
              formatXLabel={(name) => (width < 520 ? String(name).charAt(0).toUpperCase() : String(name).slice(0, 3))}
              formatYLabel={axisAmount}
              interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => onPressMonth(dataIndex + 1) }}
            />
          </View>
        )}
      </View>
      <Inline gap="lg">
        {layers.map(({ status, color }) => (
          <Inline key={status} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Txt variant="supporting">{say(grantStatusWords[status])}</Txt>
          </Inline>
        ))}
      </Inline>
    </Pile>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  swatch: { width: space.md, height: space.md, borderRadius: 2 },
});
