import { formatDate, formatTimestamp, roleWords, type DeletionRequest, type ErasureReceipt } from '@laeretid/domain';
import { useState } from 'react';
import { ActionButton, ButtonGroup, Callout, Facts, goBack, Panel, Pill } from '@/components/ui';
import { useWords } from '@/i18n';
import { ApprovalPanel } from './ApprovalPanel';
import { DeclineDialog } from './DeclineDialog';
import { DownloadButton } from './DownloadButton';
import { ErasureLists } from './ErasureLists';
import { deadlinePill } from './requestPills';
import { dayOf, WithdrawButton } from './RequestState';

function ReceiptPanel({ receipt }: { receipt: ErasureReceipt }) {
  const { t } = useWords();
  return (
    <Panel title={t('deletion.receipt.title')} subtitle={t('deletion.receipt.subtitle')}>
      <Callout
        tone={receipt.lastMail === 'sent' ? 'good' : 'attention'}
        message={t(`deletion.receipt.${receipt.lastMail}`)}
      />
      {receipt.contractEnded && <Callout message={t('deletion.receipt.contractEnded')} />}
      <ErasureLists summary={receipt} done />
    </Panel>
  );
}

/** A request as the office handles it: the preview until it is decided, and then the receipt. */
export function RequestCase({ request }: { request: DeletionRequest }) {
  const words = useWords();
  const { t, say } = words;
  const [declining, setDeclining] = useState(false);
  const { personId, personRole, status, decidedAt, receipt } = request;
  const pending = status === 'pending';
  return (
    <>
      <Panel
        title={request.personName}
        aside={<Pill {...deadlinePill(request, words)} />}
        subtitle={say(roleWords[personRole])}
      >
        <Facts
          items={[
            { label: t('deletion.received'), value: dayOf(request.requestedAt) },
            { label: t('deletion.due'), value: formatDate(request.dueDate) },
            {
              label: t('deletion.source'),
              value: t(request.enteredBy ? 'deletion.source.office' : 'deletion.source.app'),
            },
            { label: t('deletion.answered'), value: decidedAt && formatTimestamp(decidedAt) },
            { label: t('deletion.decidedBy'), value: request.decidedByName },
            { label: t('common.reason'), value: request.reason, wide: true },
            !pending && { label: t('deletion.reference'), value: request.id, wide: true },
          ]}
        />
        <ButtonGroup>
          {pending && <DownloadButton personId={personId} />}
          {pending && !!request.enteredBy && (
            <WithdrawButton request={request} onWithdrawn={() => goBack('/deletion-requests')} />
          )}
          <ActionButton
            variant="text"
            icon="person"
            label={t('deletion.openPerson')}
            href={personRole === 'apprentice' ? `/apprentices/${personId}/details` : `/people/${personId}`}
          />
        </ButtonGroup>
      </Panel>
      {pending && <ApprovalPanel request={request} onDecline={() => setDeclining(true)} />}
      {receipt && <ReceiptPanel receipt={receipt} />}
      {declining && <DeclineDialog request={request} onClose={() => setDeclining(false)} />}
    </>
  );
}
