import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Brand } from '@/components/shell';
import { PageFrame, type PageTitleProps } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { space } from '@/theme';
import { LanguagePills } from './LanguagePills';

/** The frame of the pages that come before sign-in. */
export function EntryPage(props: PageTitleProps & { children: ReactNode }) {
  const { isRoomy } = useViewport();
  const lead = (
    <View style={[styles.lead, isRoomy && styles.lowered]}>
      <Brand />
      <LanguagePills />
    </View>
  );
  return (
    <SafeAreaView role="main" edges={['bottom']} style={styles.page}>
      <PageFrame width="narrow" lead={lead} {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  lead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    marginBottom: space.xl,
  },
  lowered: { marginTop: space.xxl },
});
