import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '@/hooks/useViewport';
import { palette, space, textScale } from '@/theme';
import { Txt } from './Txt';

/** `wide` takes a whole line. `long` does so only on a phone, as an e-mail address needs. */
type Fact = { label: string; value: ReactNode; wide?: boolean; long?: boolean };

/** Labelled values in columns. A fact with no value is left out. */
export function Facts({ items }: { items: readonly (Fact | false)[] }) {
  const { isRoomy } = useViewport();
  const facts = items.filter((fact): fact is Fact => !!fact && (!!fact.value || fact.value === 0));
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value, wide, long }) => (
        <View key={label} style={[styles.fact, { width: wide ? '100%' : isRoomy ? '33.3%' : long ? '100%' : '50%' }]}>
          <Txt variant="supporting" style={styles.label}>
            {label}
          </Txt>
          {typeof value === 'object' ? (
            value
          ) : (
            <Txt selectable color={palette.title} style={styles.value}>
              {value}
            </Txt>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
  fact: { minWidth: Math.min(148 * textScale, 250), gap: 2, paddingRight: space.md, alignItems: 'flex-start' },
  label: { maxWidth: '100%' },
  value: { maxWidth: '100%', fontWeight: '500' },
});
