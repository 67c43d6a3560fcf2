import { areas, areaWords, evaluationName, levels, type Area, type Evaluation } from '@laeretid/domain';
import { Fragment, useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text } from 'react-native-svg';
import { Columns, Panel, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { palette } from '@/theme';
import { inWords } from './wording';

const HEIGHT = 124;
const DOT = 11;
const yOf = (level: number) => DOT + 2 + (levels.length - level) * 25;
const figure = {
  textAnchor: 'middle',
  fontSize: 13,
  fontWeight: '700',
  fontFamily: Platform.select({ web: 'system-ui, sans-serif' }),
} as const;

function AreaLine({ area, evaluations }: { area: Area; evaluations: Evaluation[] }) {
  const { say } = useWords();
  const [width, setWidth] = useState(0);
  const xOf = (index: number) => ((index + 0.5) * width) / evaluations.length;
  const points = evaluations.flatMap(({ id, ratings }, index) => {
    const level = ratings[area];
    return level ? [{ id, level, x: xOf(index), y: yOf(level) }] : [];
  });
  const spoken = evaluations.map((one) => `${say(evaluationName(one))}: ${inWords(one.ratings[area], say)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${say(areaWords[area])}. ${spoken}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Txt variant="label">{say(areaWords[area])}</Txt>
      <Txt variant="supporting">{inWords(points.at(-1)?.level, say)}</Txt>
      <Svg width="100%" height={HEIGHT}>
        {levels.map((level) => (
          <Line key={level} x1={0} x2={width} y1={yOf(level)} y2={yOf(level)} stroke={palette.cardBorder} />
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2}
        />
        {points.map(({ id, level, x, y }) => (
          <Fragment key={id}>
            <Circle cx={x} cy={y} r={DOT} fill={palette.accent} />
            <Text {...figure} x={x} y={y + 4.5} fill={palette.onAccent}>
              {String(level)}
            </Text>
          </Fragment>
        ))}
        {evaluations.map(({ id, periodNo, extra }, index) => (
          <Text
            key={id}
            {...figure}
            x={xOf(index)}
            y={HEIGHT - 6}
            fill={palette.supporting}
          >{`P${periodNo}${extra ? '+' : ''}`}</Text>
        ))}
      </Svg>
    </View>
  );
}

/** One small chart an area, since five lines on four levels would hide each other. */
export function LevelChart({ evaluations }: { evaluations: Evaluation[] }) {
  const { t } = useWords();
  return (
    <Panel title={t('evaluations.chart')} subtitle={t('evaluations.chartHelp')}>
      <Columns min={260}>
        {areas.map((area) => (
          <AreaLine key={area} area={area} evaluations={evaluations} />
        ))}
      </Columns>
    </Panel>
  );
}
