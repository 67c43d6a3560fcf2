import { useEffect, useId } from 'react';
import { useWords } from '@/i18n';
import { ActionButton } from './ActionButton';
import { Overlay, type OverlayProps } from './Overlay';
import { useAsking } from './question';
import { Txt } from './Txt';

/** Open while it is mounted: `{open && <Dialog … />}`. */
export function Dialog({ children, ...frame }: OverlayProps) {
  return (
    <Overlay {...frame}>
      {children}
      <QuestionHost />
    </Overlay>
  );
}

/** Shows what `confirm` asks. */
export function QuestionHost() {
  const { t } = useWords();
  const id = useId();
  const question = useAsking(({ open, hosts }) => (hosts.at(-1) === id ? open : undefined));

  useEffect(() => {
    useAsking.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useAsking.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!question) return null;
  const decline = () => question.answer(false);
  return (
    <Overlay
      title={question.title}
      onClose={decline}
      actions={
        <>
          <ActionButton
            variant={question.destructive ? 'destructive' : 'filled'}
            label={question.confirmLabel}
            onPress={() => question.answer(true)}
          />
          <ActionButton variant="text" label={question.cancelLabel ?? t('common.cancel')} onPress={decline} />
        </>
      }
    >
      <Txt>{question.message}</Txt>
    </Overlay>
  );
}
