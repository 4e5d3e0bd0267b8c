import { plural } from '@domain/text';
import { ImportPreview } from '@/components/files/import-preview';
import { ImportSettings } from '@/components/files/import-settings';
import { Button, Card, Failure, ListRow, SectionTitle, Skeleton, Text } from '@/components/ui';

function FileChoice({ importing: { pick, isChecking, writes } }) {
  return (
    <Card className="gap-3">
      <Text variant="heading" role="heading" aria-level={2}>
        Bring in earlier answers
      </Text>
      <Text tone="quiet">
        Choose a CSV file from another survey tool or a spreadsheet, with a score and a date in each
        row. You see how it will be read before anything is imported. It raises no alerts or
        tickets.
      </Text>
      <Failure of={writes} />
      <Button
        icon="file-upload-outline"
        label={isChecking ? 'Checking the file' : 'Choose a file'}
        busy={isChecking}
        onPress={pick}
      />
    </Card>
  );
}

/** `importing` is from `useImportDraft`. */
export function ImportDraft({ survey, importing }) {
  const { draft, settings, writes, isChecking, isStarting, pick, change, start } = importing;
  if (!draft) return <FileChoice importing={importing} />;
  const { file, preview } = draft;
  const isReady = !isChecking && preview.problems.length === 0 && !preview.alreadyImported;
  return (
    <>
      <ListRow
        icon="file-delimited-outline"
        title={file.name}
        subtitle={plural(preview.total + preview.skipped, 'row')}
        trailing={
          <Button compact variant="secondary" label="Change" disabled={isStarting} onPress={pick} />
        }
      />
      <SectionTitle>Columns</SectionTitle>
      <ImportSettings preview={preview} settings={settings} onChange={change} />
      {isChecking ? <Skeleton /> : <ImportPreview kind={survey.kind} preview={preview} />}
      <Failure of={writes} />
      <Button
        label={isReady ? `Import ${plural(preview.total, 'response')}` : 'Import'}
        busy={isStarting}
        disabled={!isReady}
        onPress={start}
      />
    </>
  );
}
