import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OfflineBanner, Pages, Toasts } from '@/components/shell';
import { QuestionHost } from '@/components/ui';
import { useWords } from '@/i18n';
import { queryClient, useConnectionWatch } from '@/services/api';
import { palette } from '@/theme';

export { Crashed as ErrorBoundary } from '@/components/shell';

export default function RootLayout() {
  const { language } = useWords();
  useConnectionWatch();
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  useEffect(() => {
    // Without the worker the app still runs; it only needs a connection to open.
    if (Platform.OS === 'web' && !__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="dark" />
      <KeyboardAvoidingView behavior="padding" style={styles.app}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.app}>
          <OfflineBanner />
          <View style={styles.app}>
            <Pages />
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
      <QuestionHost />
      <Toasts />
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.page },
});
