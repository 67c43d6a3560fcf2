import type { Role } from '@laeretid/domain';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Blank, ButtonGroup, PageFrame } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { palette } from '@/theme';

export function DeadEnd({ reason }: { reason: 'notFound' | 'notAllowed' }) {
  const { t } = useWords();
  return (
    <PageFrame width="form" title={t(`common.${reason}.title`)} subtitle={t(`common.${reason}.message`)}>
      <ButtonGroup>
        <ActionButton label={t('shell.goHome')} href="/" />
      </ButtonGroup>
    </PageFrame>
  );
}

/** Wraps a page that only some roles may open. The server enforces the same. */
export function OnlyFor({ roles, children }: { roles: readonly Role[]; children: ReactNode }) {
  return roles.includes(useMe().role) ? children : <DeadEnd reason="notAllowed" />;
}

export function Crashed({ retry }: ErrorBoundaryProps) {
  const { t } = useWords();
  return (
    <View style={styles.crashed}>
      <Blank
        icon="error"
        title={t('shell.crashed.title')}
        action={<ActionButton label={t('common.retry')} onPress={retry} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  crashed: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
});
