import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { listDayOuts } from '@/db/dayOutRepository';
import { toCalendarDate } from '@/domain/calendarDate';
import { createCsvExport } from '@/domain/csvExport';

import { useLists } from './lists';
import { usePeaksById } from './peaks';
import { useFormatter, useRuntime, useServices } from './runtime';
import { yieldToEventLoop } from './yieldToEventLoop';

const EXPORT_FILTER = { mutationKey: ['csvExport'] };

interface CsvExportHandlers {
  onEmptyLog(): void;
  onError(): void;
}

/** Shares the whole log as CSV. One export runs at a time, and it outlives the screen. */
export function useCsvExport({ onEmptyLog, onError }: CsvExportHandlers) {
  const queryClient = useQueryClient();
  const { database } = useRuntime().logStore;
  const { clock, fileSharer } = useServices();
  const { languageTag, getListTitle } = useFormatter();
  const peaksById = usePeaksById();
  const lists = useLists();

  const { mutate } = useMutation({
    ...EXPORT_FILTER,
    mutationFn: async () => {
      const days = await listDayOuts(database);
      if (days.length === 0) return onEmptyLog();
      const text = await createCsvExport(
        { days, peaksById, lists, languageTag, getListTitle },
        { yieldToEventLoop },
      );
      const fileName = `cairnbook-${toCalendarDate(clock.getNow())}.csv`;
      await fileSharer.shareTextFile({ fileName, mimeType: 'text/csv', text });
    },
    onError,
  });

  return {
    isExporting: useIsMutating(EXPORT_FILTER) > 0,
    startExport() {
      // A second press can arrive before `isExporting` has rendered.
      if (queryClient.isMutating(EXPORT_FILTER) === 0) mutate();
    },
  };
}
