import { importColumns, importColumnWords, type ImportReport } from '@laeretid/domain';
import { useState } from 'react';
import { ActionButton, Columns, Facts, Panel, SelectBox } from '@/components/ui';
import { useWords } from '@/i18n';
import type { ReadingChoices } from './useImport';

type Props = {
  report: ImportReport;
  chosen: ReadingChoices;
  onChoose: (choices: ReadingChoices) => void;
};

/** How the file was understood, and the means to correct that. */
export function ColumnsPanel({ report, chosen, onChoose }: Props) {
  const { t, say } = useWords();
  const [opened, setOpened] = useState(false);
  const has = (prefix: string) => report.problems.some(({ code }) => code.startsWith(prefix));
  const isOpen = opened || has('import_column_');
  const columns = report.columns.map((column) => ({
    ...column,
    label: `${column.letter}: ${column.heading || t('imports.columns.noHeading')}`,
  }));
  const ignored = columns.filter(({ readAs }) => !readAs).map(({ label }) => label);
  const options = [
    { value: 'ignore' as const, label: t('imports.columns.ignore') },
    ...importColumns.map((value) => ({ value, label: say(importColumnWords[value]) })),
  ];

  return (
    <Panel
      title={t('imports.columns.title')}
      subtitle={t('imports.columns.help', { row: report.headerRow })}
      aside={
        !isOpen && (
          <ActionButton
            compact
            variant="outlined"
            label={t('imports.columns.change')}
            onPress={() => setOpened(true)}
          />
        )
      }
    >
      {report.sheets.length > 1 && (
        <SelectBox
          label={t('imports.columns.sheet')}
          options={report.sheets.map((value) => ({ value, label: value }))}
          value={chosen.sheet ?? (has('import_several_sheets') ? '' : report.sheet)}
          onChange={(sheet) => sheet && onChoose({ sheet })}
        />
      )}
      {report.dateOrder && (
        <SelectBox
          label={t('imports.columns.dateOrder')}
          options={[
            { value: 'day-first', label: t('imports.columns.dayFirst') },
            { value: 'month-first', label: t('imports.columns.monthFirst') },
          ]}
          value={chosen.dateOrder ?? (report.dateOrder === 'unknown' ? '' : report.dateOrder)}
          onChange={(dateOrder) => dateOrder && onChoose({ dateOrder })}
        />
      )}
      {isOpen ? (
        <Columns>
          {columns.map(({ letter, label, sample, readAs }) => (
            <SelectBox
              key={letter}
              label={label}
              help={sample ? t('imports.columns.sample', { sample }) : undefined}
              options={options}
              value={chosen.columns?.[letter] ?? readAs ?? 'ignore'}
              onChange={(choice) => {
                setOpened(true);
                onChoose({ columns: { [letter]: choice || 'ignore' } });
              }}
            />
          ))}
        </Columns>
      ) : (
        <Facts
          items={[
            ...columns.map(
              ({ label, readAs }) =>
                readAs !== null && { label, value: say(importColumnWords[readAs]), long: readAs === 'orgNumber' },
            ),
            ignored.length > 0 && { label: t('imports.columns.ignored'), value: ignored.join(', '), wide: true },
          ]}
        />
      )}
    </Panel>
  );
}
