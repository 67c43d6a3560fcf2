import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '@/hooks/useViewport';
import { useWindowTitle } from '@/hooks/useWindowTitle';
import { useWords } from '@/i18n';
import { greatestScales, space, textScale, textSize } from '@/theme';
import { ActionButton } from './ActionButton';
import { Inline } from './Arrange';
import { navigateTo } from './pageAhead';
import { Pill, type PillProps } from './Pill';
import { Txt } from './Txt';
import { mayLeave } from './unsavedText';

export type PageTitleProps = {
  title: string;
  subtitle?: string;
  pill?: PillProps;
  /** Shows Back, and says where it leads when the page was opened directly. */
  back?: Href;
  actions?: ReactNode;
};

export function goBack(fallback: Href) {
  if (router.canGoBack()) navigateTo('back', () => router.back());
  else router.replace(fallback);
}

export function PageTitle({ title, subtitle, pill, back, actions }: PageTitleProps) {
  const { t } = useWords();
  const { isRoomy, isNarrow } = useViewport();
  useWindowTitle(title);

  return (
    <View style={styles.heading}>
      {back && (
        <View style={styles.back}>
          <ActionButton
            variant="text"
            icon="back"
            label={t('common.back')}
            onPress={() => void mayLeave(() => goBack(back))}
          />
        </View>
      )}
      <View style={[styles.line, isRoomy && styles.beside]}>
        <View style={[styles.titles, isRoomy && styles.grow]}>
          <Inline gap="md">
            <Txt
              variant="title"
              heading={1}
              style={[styles.title, (isNarrow || (!isRoomy && textScale > 1)) && styles.small]}
            >
              {title}
            </Txt>
            {pill && <Pill {...pill} />}
          </Inline>
          {!!subtitle && <Txt variant="body">{subtitle}</Txt>}
        </View>
        {actions && (
          <View style={styles.title}>
            <Inline>{actions}</Inline>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: space.xs },
  back: { alignSelf: 'flex-start', marginLeft: -space.lg, marginTop: -space.md },
  line: { gap: space.md },
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  titles: { gap: space.xs },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 280 * textScale },
  // Keeps a long Norwegian word on one line.
  small: textSize(27, 33, greatestScales.title),
  title: { maxWidth: '100%' },
});
