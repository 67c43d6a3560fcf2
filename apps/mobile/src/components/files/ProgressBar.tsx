import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '@/theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: corners.round, backgroundColor: palette.accentTint, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: palette.accent },
});
