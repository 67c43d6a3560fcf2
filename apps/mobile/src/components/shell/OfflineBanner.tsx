import { StyleSheet, View } from 'react-native';
import { Glyph, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useIsOnline } from '@/services/api';
import { palette, space, tones } from '@/theme';

export function OfflineBanner() {
  const { t } = useWords();
  const online = useIsOnline();
  return (
    <View role="status" aria-live="polite">
      {!online && (
        <View style={styles.banner}>
          <Glyph name="offline" size={18} color={palette.onAccent} />
          <Txt variant="label" color={palette.onAccent}>
            {t('shell.offline')}
          </Txt>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: tones.neutral.ink,
  },
});
