import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { ActionButton, Callout, Inline, Pile } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { attachmentProblem, pickDocument, pickPhoto, type PhotoSource, type PickedFile } from '@/services/files';

type Props = { imagesOnly?: boolean; onPicked: (file: PickedFile) => void };

/** The buttons that pick an attachment, and the reason when one could not be had. */
export function FileSources({ imagesOnly, onPicked }: Props) {
  const { t, explain } = useWords();
  const { isDesktop } = useViewport();
  const [denied, setDenied] = useState<PhotoSource>();
  const [problem, setProblem] = useState<string>();
  const onPhone = Platform.OS !== 'web';

  const accept = (file: PickedFile | undefined) => {
    if (!file) return;
    const code = attachmentProblem(file);
    const notAnImage = imagesOnly && (code === 'file_type_refused' || file.mimeType === 'application/pdf');
    const found = notAnImage ? t('files.notAnImage') : code && explain({ code });
    setProblem(found);
    if (!found) onPicked(file);
  };

  const takePhoto = async (source: PhotoSource) => {
    const outcome = await pickPhoto(source);
    setDenied(outcome === 'denied' ? source : undefined);
    if (outcome !== 'denied') accept(outcome);
  };

  const takeFile = async () =>
    accept(await pickDocument(['image/*', ...(onPhone ? [] : ['.heic']), ...(imagesOnly ? [] : ['application/pdf'])]));

  const button = { compact: true, variant: 'outlined' } as const;
  return (
    <Pile gap="sm">
      <Inline>
        {(onPhone || !isDesktop) && (
          <ActionButton {...button} icon="camera" label={t('files.camera')} onPress={() => takePhoto('camera')} />
        )}
        {/* A browser's file chooser offers the photo library itself. */}
        {onPhone && (
          <ActionButton {...button} icon="image" label={t('files.library')} onPress={() => takePhoto('library')} />
        )}
        <ActionButton {...button} icon="attach" label={t('files.file')} onPress={takeFile} />
      </Inline>
      {!!problem && <Callout tone="wrong" message={problem} />}
      {denied && (
        <Callout
          tone="attention"
          message={t(`files.denied.${denied}`)}
          action={<ActionButton {...button} label={t('files.openSettings')} onPress={() => Linking.openSettings()} />}
        />
      )}
    </Pile>
  );
}
