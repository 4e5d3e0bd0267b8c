import { dayAt } from '@domain/calendar';
import { fetchExport } from '@/data/api/files';
import { offerFile } from '@/data/files/transfer';
import { useSingleWrite } from '@/hooks/use-single-write';
import { useTimeZone } from '@/stores/session';

/** Call this outside the sheet that holds the button, so that closing it loses no outcome. */
export function useExport(list, query) {
  const timeZone = useTimeZone();
  const exporting = useSingleWrite(async (filter) => {
    const name = `${list}-${dayAt(Date.now(), timeZone)}.csv`;
    await offerFile(name, await fetchExport(list, filter, name));
    return name;
  });
  const isOfThisList = JSON.stringify(exporting.variables) === JSON.stringify(query);
  return {
    ...exporting,
    fileName: isOfThisList ? exporting.data : undefined,
    start: () => exporting.mutate(query),
  };
}
