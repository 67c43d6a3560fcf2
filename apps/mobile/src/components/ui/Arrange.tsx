import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, textScale } from '@/theme';

type Props = { children: ReactNode; gap?: keyof typeof space };

/** Children under each other. */
export function Pile({ children, gap = 'lg' }: Props) {
  return <View style={{ gap: space[gap] }}>{children}</View>;
}

/** Children beside each other at their own widths, wrapping. */
export function Inline({ children, gap = 'sm' }: Props) {
  return <View style={[styles.wrap, styles.inline, { gap: space[gap] }]}>{children}</View>;
}

/** Equal columns that wrap when one would get narrower than `min`. */
export function Columns({ children, gap = 'lg', min = 220 }: Props & { min?: number }) {
  return (
    <View style={[styles.wrap, { gap: space[gap] }]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis: min * textScale }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
  // Inside another row it would otherwise take the width of all its children, and never wrap.
  inline: { alignItems: 'center', maxWidth: '100%' },
  column: { flexGrow: 1, flexShrink: 1 },
});
