import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '@/hooks/useViewport';
import { corners, palette, space, textScale } from '@/theme';
import { Txt } from './Txt';

type GroupProps = {
  title?: string;
  subtitle?: string;
  /** Stands beside the title: a pill or a compact button. */
  aside?: ReactNode;
  children?: ReactNode;
};

function GroupHeading({ title, subtitle, aside }: GroupProps) {
  if (!title) return null;
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Txt variant="section" heading={2}>
          {title}
        </Txt>
        {!!subtitle && <Txt variant="supporting">{subtitle}</Txt>}
      </View>
      {aside}
    </View>
  );
}

/** The white card, for one composed thing. It never sits inside another. */
export function Panel({ variant = 'plain', children, ...heading }: GroupProps & { variant?: 'plain' | 'caution' }) {
  const { isRoomy } = useViewport();
  return (
    <View style={[surface.card, styles.panel, isRoomy && styles.roomy, variant === 'caution' && styles.caution]}>
      <GroupHeading {...heading} />
      {children}
    </View>
  );
}

/** A titled part of a page, with no card of its own. */
export function PageSection({ children, ...heading }: GroupProps) {
  return (
    <View style={styles.section}>
      <GroupHeading {...heading} />
      {children}
    </View>
  );
}

export const surface = StyleSheet.create({
  card: { backgroundColor: palette.card, borderColor: palette.cardBorder, borderWidth: 1, borderRadius: corners.card },
});

const styles = StyleSheet.create({
  panel: { padding: space.lg, gap: space.lg },
  roomy: { padding: space.xl },
  caution: { backgroundColor: palette.caution, borderColor: palette.cautionBorder },
  section: { gap: space.md, marginTop: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 200 * textScale, gap: space.xs },
});
