import { isIsoDate, type DateOrder, type ImportColumn, type ImportReport } from '@laeretid/domain';
import { useEffect, useState } from 'react';
import { reportFailure } from '@/services/api';
import type { PickedFile } from '@/services/files';
import { checkImport, pickSpreadsheet, runImport, type ImportQuery } from '@/services/imports';

export type ReadingChoices = {
  sheet?: string;
  dateOrder?: DateOrder;
  columns?: Record<string, ImportColumn | 'ignore'>;
};

export type ImportDates = { evaluationsHandledUntil: string; grantsClaimedUntil: string };

type Check = { file: PickedFile; request: string; report?: ImportReport; failure?: unknown };

const TYPING_PAUSE_MS = 250;

const headingsOf = ({ columns }: ImportReport) => columns.map(({ letter, heading }) => letter + heading).join();

function toQuery({ columns = {}, ...choices }: ReadingChoices, dates: ImportDates): ImportQuery {
  const pairs = Object.entries(columns).map((pair) => pair.join(':'));
  return { ...choices, ...dates, columns: pairs.join() || undefined };
}

/** The flow's state. Every change of file, choice or date is checked again by a dry run. */
export function useImport() {
  const [file, setFile] = useState<PickedFile>();
  const [choices, setChoices] = useState<ReadingChoices & { madeFor?: string }>({});
  const [dates, setDates] = useState<ImportDates>({ evaluationsHandledUntil: '', grantsClaimedUntil: '' });
  const [check, setCheck] = useState<Check>();
  const [sent, setSent] = useState(0);
  const [importing, setImporting] = useState(false);
  const [imported, setImported] = useState<ImportReport>();

  const { madeFor, ...chosen } = choices;
  const datesAreValid = Object.values(dates).every((date) => date === '' || isIsoDate(date));
  const request = JSON.stringify(
    toQuery(chosen, datesAreValid ? dates : { evaluationsHandledUntil: '', grantsClaimedUntil: '' }),
  );

  useEffect(() => {
    if (!file) return;
    const abort = new AbortController();
    const timer = setTimeout(() => {
      checkImport(file, JSON.parse(request) as ImportQuery, { signal: abort.signal, onProgress: setSent }).then(
        // Choices go by column letter, so they hold for a corrected file only while its headings stand as they did.
        (report) => (madeFor && madeFor !== headingsOf(report) ? setChoices({}) : setCheck({ file, request, report })),
        (failure: unknown) => abort.signal.aborted || setCheck({ file, request, failure }),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      abort.abort();
    };
  }, [file, request, madeFor]);

  const report = check?.file === file ? check?.report : undefined;
  const isChecking = !!file && (check?.file !== file || check.request !== request);

  function takeFile(picked: PickedFile | undefined) {
    if (!picked) return;
    if (picked.name !== file?.name || check?.failure) setChoices({});
    setSent(0);
    setImported(undefined);
    setFile(picked);
  }

  async function confirm() {
    if (!file) return;
    setSent(0);
    setImporting(true);
    const result = await runImport(file, toQuery(chosen, dates), { onProgress: setSent }).finally(() =>
      setImporting(false),
    );
    if (result.problems.length > 0) return setCheck({ file, request, report: result });
    setImported(result);
    setFile(undefined);
    setChoices({});
  }

  return {
    file,
    report,
    failure: isChecking || !file ? undefined : check?.failure,
    isChecking,
    importing,
    imported,
    /** The share of the file that has reached the server. */
    sent,
    dates,
    setDates,
    canConfirm: datesAreValid && !isChecking && !!report && report.created.contracts > 0,
    confirm,
    choose: (changes: ReadingChoices) =>
      setChoices(
        changes.sheet === undefined
          ? {
              ...choices,
              ...changes,
              columns: { ...choices.columns, ...changes.columns },
              madeFor: report && headingsOf(report),
            }
          : changes,
      ),
    chosen,
    checkAgain: () => setFile(file && { ...file }),
    // A button must not wait for the picker, which some browsers never report as closed.
    pickFile: () => void pickSpreadsheet().then(takeFile, reportFailure),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;
