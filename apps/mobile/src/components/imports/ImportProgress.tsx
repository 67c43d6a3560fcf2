import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/files';
import { Callout, Pile, Txt } from '@/components/ui';
import { useWords } from '@/i18n';

/** The upload's share, and then what the server is doing. That is one request, so only its time can be shown. */
export function ImportProgress({ sent, work, note }: { sent: number; work: string; note: string }) {
  const { t } = useWords();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((passed) => passed + 1), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Pile gap="sm">
      <View aria-live="polite">
        <Callout icon="clock" title={sent < 1 ? t('imports.sending') : work} message={note} />
      </View>
      {sent < 1 && <ProgressBar label={t('imports.sending')} share={sent} />}
      {seconds > 1 && <Txt variant="supporting">{t('imports.elapsed', { seconds })}</Txt>}
    </Pile>
  );
}
