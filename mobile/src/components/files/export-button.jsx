import { dayAt } from '@domain/calendar';
import { Button, Failure, Notice } from '@/components/ui';
import { fetchExport } from '@/data/api/files';
import { offerFile } from '@/data/files/transfer';
import { useWrite } from '@/hooks/use-write';
import { useTimeZone } from '@/stores/session';

/** Call this outside the sheet that holds the button, so that closing it loses no outcome. */
export function useExport(list, query) {
  const timeZone = useTimeZone();
  const exporting = useWrite(async (filter) => {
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

export function ExportButton({ exporting }) {
  const { fileName, isPending, start } = exporting;
  return (
    <>
      <Failure of={exporting} />
      {fileName && <Notice tone="good">{`Exported ${fileName}.`}</Notice>}
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label="Export as CSV"
        busy={isPending}
        onPress={start}
      />
    </>
  );
}
