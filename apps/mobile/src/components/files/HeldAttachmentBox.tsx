import { Labelled, type InputProps } from '@/components/ui';
import { useWords } from '@/i18n';
import type { PickedFile } from '@/services/files';
import { FileLine, RemoveButton } from './FileLine';
import { FileSources } from './FileSources';

/** Holds the picked file without uploading it, for a record that goes through the queue. */
export function HeldAttachmentBox({ label, error, value, onChange }: InputProps<PickedFile | null>) {
  const { t } = useWords();
  return (
    <Labelled label={label} optional help={t('files.limit')} error={error}>
      {() =>
        value ? (
          <FileLine name={value.name}>
            <RemoveButton onPress={() => onChange(null)} />
          </FileLine>
        ) : (
          <FileSources onPicked={onChange} />
        )
      }
    </Labelled>
  );
}
