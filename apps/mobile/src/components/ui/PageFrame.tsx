import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '@/hooks/useViewport';
import { measures, palette, space } from '@/theme';
import { PageTitle, type PageTitleProps } from './PageTitle';
import { Scroller } from './Scroller';

type Props = PageTitleProps & {
  width?: 'narrow' | 'form' | 'content';
  /** Stands above the title, such as the logo on the pages before sign-in. */
  lead?: ReactNode;
  /** Stays under the scrolling part, such as a long form's buttons. */
  footer?: ReactNode;
  /** Off for a page whose child scrolls by itself and fills the height. */
  scrolls?: boolean;
  children?: ReactNode;
};

/** The centred column that a page's content stands in. */
export function useColumn(width: NonNullable<Props['width']>) {
  const { gutter } = useViewport();
  return {
    width: '100%',
    alignSelf: 'center',
    maxWidth: measures[width] + 2 * gutter,
    paddingHorizontal: gutter,
  } as const;
}

/** Every page's frame. The root layout keeps it clear of the keyboard and the safe areas. */
export function PageFrame({ width = 'content', lead, footer, scrolls = true, children, ...heading }: Props) {
  const column = useColumn(width);
  const { isDesktop } = useViewport();
  const inner = [column, styles.content, isDesktop && styles.desktop];
  const content = (
    <>
      {lead}
      <PageTitle {...heading} />
      {children}
    </>
  );

  return (
    <View style={styles.page}>
      {scrolls ? (
        <Scroller contentStyle={inner}>{content}</Scroller>
      ) : (
        <View style={[inner, styles.fixed]}>{content}</View>
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={column}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  content: { gap: space.lg, paddingTop: space.xl, paddingBottom: space.xxl },
  desktop: { paddingTop: space.xxl },
  fixed: { flex: 1, paddingBottom: space.sm },
  footer: {
    paddingVertical: space.md,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.cardBorder,
  },
});
