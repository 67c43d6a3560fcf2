import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnsettledPage } from '@/hooks/useKeptPage';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { corners, measures, palette, space } from '@/theme';
import { ActionButton, ButtonGroup } from './ActionButton';
import { keyboardStop } from './keyboard';
import { Scroller } from './Scroller';
import { Txt } from './Txt';

export type OverlayProps = {
  title: string;
  /** Called by the close button, Escape and Android's Back. */
  onClose: () => void;
  /** Called once the focus may move inside. */
  onShow?: () => void;
  /** Buttons, which stay in sight while the content scrolls. */
  actions?: ReactNode;
  /** Keeps one height while the content changes, as search results do. */
  tall?: boolean;
  children?: ReactNode;
};

const CoverContext = createContext<(covered: boolean) => void>(() => {});

/** A sheet on a phone and a centred box elsewhere. On the web, Modal traps and returns the focus. */
export function Overlay({ title, onClose, onShow, actions, tall, children }: OverlayProps) {
  const { t } = useWords();
  const { isRoomy } = useViewport();
  const insets = useSafeAreaInsets();
  useUnsettledPage();

  // An overlay opened from inside another hides that one from screen readers.
  const [covered, setCovered] = useState(false);
  const coverParent = useContext(CoverContext);
  useEffect(() => {
    coverParent(true);
    return () => coverParent(false);
  }, [coverParent]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      {...(Platform.OS === 'web' && { 'aria-hidden': covered })}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, isRoomy && styles.centred, { paddingTop: insets.top + space.xl }]}>
          <View style={[styles.box, isRoomy ? styles.floating : { paddingBottom: insets.bottom }, tall && styles.tall]}>
            <View style={styles.heading}>
              <Txt variant="section" heading={2} style={styles.title}>
                {title}
              </Txt>
              <ActionButton variant="text" icon="close" iconOnly label={t('common.close')} onPress={onClose} />
            </View>
            <Scroller>
              {/* Content that is only read has no control from which a keyboard could scroll it. */}
              <View {...(!actions && !tall && keyboardStop)} style={styles.content}>
                <CoverContext value={setCovered}>{children}</CoverContext>
              </View>
            </Scroller>
            {actions && (
              <View style={styles.actions}>
                <ButtonGroup>{actions}</ButtonGroup>
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  box: {
    width: '100%',
    maxHeight: '100%',
    backgroundColor: palette.card,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  floating: { maxWidth: measures.dialog, borderRadius: corners.card, padding: space.sm },
  tall: { height: 640 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm, outlineColor: palette.focus, outlineOffset: -3 },
  actions: { padding: space.lg, paddingTop: space.sm },
});
