import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWords } from '@/i18n';
import { corners, palette, space, textScale } from '@/theme';
import { ButtonGroup } from './ActionButton';
import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { Txt } from './Txt';

export type BlankProps = { title: string; message?: string; icon?: GlyphName; action?: ReactNode };

/** Stands where content is missing, and says what to do next. */
export function Blank({ title, message, icon = 'inbox', action }: BlankProps) {
  return (
    <View style={styles.blank}>
      <View style={styles.disc}>
        <Glyph name={icon} size={30} />
      </View>
      <Txt variant="section" style={styles.text}>
        {title}
      </Txt>
      {!!message && (
        <Txt color={palette.supporting} style={styles.text}>
          {message}
        </Txt>
      )}
      {action && (
        <View style={styles.action}>
          <ButtonGroup>{action}</ButtonGroup>
        </View>
      )}
    </View>
  );
}

export function Spinner() {
  const { t } = useWords();
  return (
    <View style={styles.blank}>
      <ActivityIndicator size="large" color={palette.accent} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  disc: { padding: space.lg, marginBottom: space.xs, borderRadius: corners.round, backgroundColor: palette.accentTint },
  text: { textAlign: 'center', width: '100%', maxWidth: 420 * textScale },
  action: { marginTop: space.sm, maxWidth: '100%' },
});
