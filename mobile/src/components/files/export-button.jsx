import { Button, Failure, Notice } from '@/components/ui';

/** `exporting` is from `useExport`. */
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
