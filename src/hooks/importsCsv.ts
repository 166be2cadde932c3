import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { assignColumn, findDateOrderExample } from '@/domain/imports/csv/columnChoices';
import { proposeCsvDays } from '@/domain/imports/csv/proposeCsvDays';
import { readCsvTable } from '@/domain/imports/csv/readCsvTable';
import type {
  ColumnMapping,
  CsvChoices,
  CsvField,
  CsvImportContext,
  CsvProposal,
  CsvTable,
  DateOrder,
} from '@/domain/imports/csv/types';
import { cacheFileBytes, type ImportFile } from '@/domain/imports/importFile';

import { useToday } from './device';
import { useImportTask } from './importsTask';
import { useLists } from './lists';
import { useVisiblePeaks } from './peakSearch';
import { useFormatter, useServices } from './runtime';
import { yieldToEventLoop } from './yieldToEventLoop';

const NO_CHOICES: CsvChoices = {};

export interface CsvFile {
  file: ImportFile;
  table: CsvTable;
}

interface ProposalInput {
  table: CsvTable;
  mapping: ColumnMapping;
  choices: CsvChoices;
}

export type CsvSession = ReturnType<typeof useCsvSession>;

export function useCsvFile() {
  const { filePicker } = useServices();
  const { languageTag } = useFormatter();
  const { state, startTask, resetTask } = useImportTask<CsvFile>(async ([pickedFile], options) => {
    const file = cacheFileBytes(pickedFile);
    return { file, table: await readCsvTable(file, { ...options, languageTag }) };
  });
  return {
    state,
    pickFile: () => void startTask(() => filePicker.pickFiles({ allowsMultiple: false })),
    resetImport: resetTask,
  };
}

/** The context at the start of the import. A sync must not change the rows under the user. */
function useImportContext(): CsvImportContext {
  const { getListTitle } = useFormatter();
  const peaks = useVisiblePeaks();
  const lists = useLists();
  const today = useToday();
  const [context] = useState(() => ({
    peaks,
    today,
    lists: lists.map((list) => ({ title: getListTitle(list), peakIds: list.peakIds })),
  }));
  return context;
}

/** Keeps the previous proposal, with `isProposing` set, until the one for `input` is ready. */
function useCsvProposal(input: ProposalInput) {
  const context = useImportContext();
  const { showBoundary } = useErrorBoundary();
  const [latest, setLatest] = useState<{ input: ProposalInput; proposal: CsvProposal }>();

  useEffect(() => {
    const controller = new AbortController();
    const options = { yieldToEventLoop, signal: controller.signal };
    proposeCsvDays(input.table, input.mapping, input.choices, context, options).then(
      (proposal) => setLatest({ input, proposal }),
      (error: unknown) => {
        if (!controller.signal.aborted) showBoundary(error);
      },
    );
    return () => controller.abort();
  }, [input, context, showBoundary]);

  return { proposal: latest?.proposal ?? null, isProposing: latest?.input !== input };
}

/** The user's choices about one file, and the proposal that follows from them. */
export function useCsvSession({ file, table: initialTable }: CsvFile) {
  const [table, setTable] = useState(initialTable);
  const [assignedMapping, setAssignedMapping] = useState<ColumnMapping>();
  const [chosenDateOrder, setDateOrder] = useState<DateOrder>();
  const [choiceHistory, setChoiceHistory] = useState<readonly CsvChoices[]>([]);
  const mapping = assignedMapping ?? table.detectedMapping;
  const rowChoices = choiceHistory.at(-1) ?? NO_CHOICES;
  const input = useMemo(
    () => ({ table, mapping, choices: { ...rowChoices, dateOrder: chosenDateOrder } }),
    [table, mapping, rowChoices, chosenDateOrder],
  );
  const { proposal, isProposing } = useCsvProposal(input);

  const today = useToday();
  const dateOrder = chosenDateOrder ?? proposal?.dateOrder ?? null;
  const dateColumnIndex = dateOrder || proposal?.isDateOrderRequired ? mapping.date : undefined;
  const dateOrderExample = useMemo(
    () =>
      dateColumnIndex === undefined ? null : findDateOrderExample(table, dateColumnIndex, today),
    [table, dateColumnIndex, today],
  );
  const encodingChange = useMutation({
    mutationFn: (encoding: string) => readCsvTable(file, { yieldToEventLoop, encoding }),
    onSuccess: setTable,
  });

  return {
    ...input,
    proposal,
    isProposing,
    dateOrder,
    dateOrderExample,
    fileName: file.name,
    encodingChange,
    setDateOrder,
    setColumn(field: CsvField, columnIndex: number | null) {
      const nextMapping = assignColumn(mapping, field, columnIndex);
      if (nextMapping.date !== mapping.date) setDateOrder(undefined);
      setAssignedMapping(nextMapping);
    },
    applyChoice(updateChoices: (choices: CsvChoices) => CsvChoices) {
      setChoiceHistory((history) => [...history, updateChoices(history.at(-1) ?? NO_CHOICES)]);
    },
    canUndoChoice: choiceHistory.length > 0,
    undoChoice: () => setChoiceHistory((history) => history.slice(0, -1)),
  };
}
