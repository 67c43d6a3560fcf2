import { filesApi } from '@laeretid/domain';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { Bound, type SchemaForm } from '@/components/form';
import { ActionButton, Inline, Labelled, Pile, type InputProps } from '@/components/ui';
import { useWords } from '@/i18n';
import { ApiFailure, describeFailure } from '@/services/api';
import { uploadTo, type PickedFile } from '@/services/files';
import { AttachmentView } from './AttachmentView';
import { FileLine, RemoveButton } from './FileLine';
import { FileSources } from './FileSources';
import { ProgressBar } from './ProgressBar';

/** The value from picking until the file is up. No schema accepts it, so a form cannot be saved without its file. */
const UPLOAD_PENDING = 'upload-pending';

type Props = InputProps<string> & { imagesOnly?: boolean };

/** Uploads the picked file at once. Its value is the file's url, or '' with none. */
function AttachmentBox({ label, help, error, value, onChange, imagesOnly }: Props) {
  const words = useWords();
  const { t } = words;
  const [attempt, setAttempt] = useState<{ file: PickedFile; share: number; failure?: unknown }>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const upload = (file: PickedFile) => {
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (share: number, failure?: unknown) =>
      signal.aborted || setAttempt((last) => ({ file, share, failure: failure ?? last?.failure }));
    setAttempt({ file, share: 0 });
    onChange(UPLOAD_PENDING);
    uploadTo(filesApi.upload, {}, file, { signal, onProgress: show }).then(
      ({ url }) => signal.aborted || onChange(url),
      (failure: unknown) => show(0, failure),
    );
  };

  const remove = () => {
    running.current?.abort();
    setAttempt(undefined);
    onChange('');
  };

  const pending = value === UPLOAD_PENDING ? attempt : undefined;
  const failure = pending?.failure;
  const shownError = failure ? describeFailure(failure, words) : error && pending ? t('files.stillUploading') : error;

  const content = () => {
    if (!value) return <FileSources imagesOnly={imagesOnly} onPicked={upload} />;
    if (!pending) {
      return (
        <Inline>
          {value !== UPLOAD_PENDING && <AttachmentView url={value} />}
          <RemoveButton onPress={remove} />
        </Inline>
      );
    }
    return (
      <Pile gap="sm">
        <FileLine name={pending.file.name}>
          {failure instanceof ApiFailure && failure.isPassing && (
            <ActionButton
              compact
              variant="text"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => upload(pending.file)}
            />
          )}
          <RemoveButton onPress={remove} />
        </FileLine>
        {!failure && <ProgressBar label={t('files.uploading')} share={pending.share} />}
      </Pile>
    );
  };

  return (
    <Labelled
      label={label}
      optional
      help={help ?? t(imagesOnly ? 'files.imageLimit' : 'files.limit')}
      error={shownError}
    >
      {content}
    </Labelled>
  );
}

type FieldProps<Values extends FieldValues, Body> = Omit<Props, 'value' | 'onChange'> & {
  form: SchemaForm<Values, Body>;
  name: Path<Values>;
};

export function AttachmentField<Values extends FieldValues, Body>({ form, name, ...props }: FieldProps<Values, Body>) {
  return (
    <Bound form={form} name={name} blank="">
      {(wiring) => <AttachmentBox {...props} {...wiring} />}
    </Bound>
  );
}
