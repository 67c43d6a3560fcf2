import type { ImportReport } from '@laeretid/domain';
import { ActionButton, ButtonGroup, Callout, Facts, PageFrame, Panel, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { ApiFailure, describeFailure } from '@/services/api';
import { saveImportTemplate } from '@/services/imports';
import { AfterwardsPanel } from './AfterwardsPanel';
import { ColumnsPanel } from './ColumnsPanel';
import { FindingsPanel } from './FindingsPanel';
import { HandoverPanel } from './HandoverPanel';
import { ImportProgress } from './ImportProgress';
import { useImport, type ImportFlow } from './useImport';

function Counts({ report: { created, unchanged } }: { report: ImportReport }) {
  const { t } = useWords();
  return (
    <Facts
      items={[
        { label: t('imports.count.contracts'), value: String(created.contracts) },
        { label: t('imports.count.apprentices'), value: String(created.apprentices) },
        { label: t('imports.count.companies'), value: String(created.companies) },
        unchanged > 0 && { label: t('imports.count.unchanged'), value: String(unchanged) },
      ]}
    />
  );
}

function FilePanel({ flow }: { flow: ImportFlow }) {
  const words = useWords();
  const { t } = words;
  const { file, report, failure } = flow;
  const needsCorrecting = !!report?.problems.length;
  return (
    <Panel title={t('imports.file.title')} subtitle={file?.name}>
      {!file && <Txt>{t('imports.file.help')}</Txt>}
      {flow.isChecking && !report && (
        <ImportProgress sent={flow.sent} work={t('imports.checking')} note={t('imports.checking.note')} />
      )}
      {failure !== undefined && (
        <Callout
          tone="wrong"
          message={describeFailure(failure, words)}
          action={
            failure instanceof ApiFailure &&
            failure.isPassing && (
              <ActionButton compact variant="outlined" label={t('common.retry')} onPress={flow.checkAgain} />
            )
          }
        />
      )}
      <ButtonGroup>
        <ActionButton
          icon="upload"
          variant={report && !needsCorrecting ? 'outlined' : 'filled'}
          label={t(needsCorrecting ? 'imports.file.again' : file ? 'imports.file.another' : 'imports.file.choose')}
          onPress={flow.pickFile}
        />
        {!report && (
          <ActionButton
            variant="text"
            icon="download"
            label={t('imports.file.template')}
            onPress={saveImportTemplate}
          />
        )}
      </ButtonGroup>
    </Panel>
  );
}

function Checked({ flow, report }: { flow: ImportFlow; report: ImportReport }) {
  const { t } = useWords();
  const { problems, notes, created } = report;
  return (
    <>
      {problems.length > 0 && (
        <FindingsPanel
          title={t('imports.problems.title', { count: problems.length })}
          help={t('imports.problems.help')}
          findings={problems}
        />
      )}
      {problems.length === 0 && (
        <Callout
          tone={created.contracts > 0 ? 'good' : 'info'}
          message={created.contracts > 0 ? t('imports.ready', { count: created.contracts }) : t('imports.nothingNew')}
        />
      )}
      <ColumnsPanel report={report} chosen={flow.chosen} onChoose={flow.choose} />
      {problems.length === 0 && notes.length > 0 && (
        <FindingsPanel
          title={t('imports.notes.title', { count: notes.length })}
          help={t('imports.notes.help')}
          findings={notes}
        />
      )}
      {created.contracts > 0 && (
        <>
          <HandoverPanel flow={flow} report={report} />
          <Panel title={t('imports.confirm.title')} subtitle={t('imports.confirm.help')}>
            <Counts report={report} />
            <ButtonGroup>
              <ActionButton
                label={t('imports.confirm.action', { count: created.contracts })}
                disabled={!flow.canConfirm}
                onPress={flow.confirm}
              />
            </ButtonGroup>
          </Panel>
        </>
      )}
    </>
  );
}

function DonePanel({ flow, report }: { flow: ImportFlow; report: ImportReport }) {
  const { t } = useWords();
  return (
    <Panel title={t('imports.done.title')}>
      <Counts report={report} />
      <Txt>{t('imports.done.next')}</Txt>
      <ButtonGroup>
        <ActionButton icon="invite" label={t('imports.invites.title')} href="/import/invites" />
        <ActionButton variant="outlined" label={t('imports.done.apprentices')} href="/apprentices" />
        <ActionButton variant="text" label={t('imports.done.more')} onPress={flow.pickFile} />
      </ButtonGroup>
    </Panel>
  );
}

function Step({ flow }: { flow: ImportFlow }) {
  const { t } = useWords();
  const { file, report, imported } = flow;
  if (imported) return <DonePanel flow={flow} report={imported} />;
  if (flow.importing && report) {
    const work = t('imports.saving', { count: report.created.contracts });
    return (
      <Panel title={file?.name}>
        <Counts report={report} />
        <ImportProgress sent={flow.sent} work={work} note={t('imports.saving.note')} />
      </Panel>
    );
  }
  return (
    <>
      <FilePanel flow={flow} />
      {report && <Checked flow={flow} report={report} />}
      {!file && <AfterwardsPanel />}
    </>
  );
}

export function ImportPage() {
  const { t } = useWords();
  return (
    <PageFrame title={t('imports.title')} subtitle={t('imports.subtitle')} width="form" back="/apprentices">
      <Step flow={useImport()} />
    </PageFrame>
  );
}
