import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { ActionButton, Dialog, Glyph, Touch, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { describeFailure, reportFailure } from '@/services/api';
import { handOverFile, toast } from '@/services/device';
import { useAttachment } from '@/services/files';
import { corners, palette, space } from '@/theme';
import { fileStyles } from './FileLine';

/** A thumbnail that opens the image, or a line that hands a PDF to the device. */
export function AttachmentView({ url, label }: { url: string; label?: string }) {
  const words = useWords();
  const { t } = words;
  const { height } = useWindowDimensions();
  const { data: file, error, isPaused, refetch } = useAttachment(url);
  const [open, setOpen] = useState(false);
  const name = file?.name ?? label ?? t('files.attachment');
  const spoken = t('files.open', { name: label ?? name });

  if (file?.image) {
    const picture = { source: file.image, cachePolicy: 'memory', recyclingKey: url, accessibilityLabel: name } as const;
    return (
      <>
        <Touch aria-label={spoken} style={styles.frame} onPress={() => setOpen(true)}>
          <Image {...picture} contentFit="cover" style={styles.thumbnail} />
        </Touch>
        {open && (
          <Dialog
            title={label ?? name}
            onClose={() => setOpen(false)}
            actions={
              <ActionButton
                variant="outlined"
                icon="download"
                label={t('files.download')}
                onPress={() => handOverFile(file)}
              />
            }
          >
            <Image {...picture} contentFit="contain" style={{ height: height * 0.6 }} />
          </Dialog>
        )}
      </>
    );
  }

  const trouble = isPaused ? t('common.failure.offline') : error && describeFailure(error, words);
  const press = () => {
    if (file) return void handOverFile(file).catch(reportFailure);
    if (trouble) toast.failed(trouble);
    if (error) refetch();
  };
  return (
    <Touch aria-label={spoken} style={[fileStyles.line, styles.line]} onPress={press}>
      {file || trouble ? (
        <Glyph name={file ? 'pdf' : isPaused ? 'offline' : 'refresh'} color={palette.accent} />
      ) : (
        <ActivityIndicator aria-hidden color={palette.accent} />
      )}
      <Txt variant="label" color={palette.accent} numberOfLines={2} style={fileStyles.name}>
        {name}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: corners.control,
    overflow: 'hidden',
  },
  thumbnail: { width: 160, height: 120, backgroundColor: palette.quiet },
  line: { alignSelf: 'flex-start', paddingRight: space.md },
});
