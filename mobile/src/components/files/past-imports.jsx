import { plural } from '@domain/text';
import {
  Badge,
  Button,
  ErrorState,
  Failure,
  ListRow,
  SectionTitle,
  Skeleton,
  useConfirm,
} from '@/components/ui';
import { useImports } from '@/hooks/use-imports';
import { useTimeZone } from '@/stores/session';
import { formatDateTime } from '@/utils/dates';
import { eraseQuestion } from '@/utils/erase-words';

const WHICH =
  'Undoing erases all that this import added, with its new sites unless they are in use.';
const UNDER_WAY = { running: 'Importing', undoing: 'Undoing' };

function ImportRow({ item, busy, onUndo }) {
  const { fileName, state, total, createdAt, createdByName } = item;
  const name = fileName ?? 'CSV file';
  const when = formatDateTime(createdAt, useTimeZone());
  return (
    <ListRow
      icon="file-delimited-outline"
      title={name}
      subtitle={`${plural(total, 'response')} · ${createdByName}\n${when}`}
      trailing={
        <Button
          compact
          variant="danger"
          label="Undo"
          aria-label={`Undo ${name}`}
          busy={busy}
          onPress={onUndo}
        />
      }
    >
      {state in UNDER_WAY && (
        <Badge label={UNDER_WAY[state]} tone="accent" className="self-start" />
      )}
    </ListRow>
  );
}

/** Shows nothing for a survey that has had no import. */
export function PastImports({ surveyId, undo }) {
  const { items, isPending, hasData, hasMore, error, refetch, loadMore } = useImports(surveyId);
  const [confirm, dialog] = useConfirm();

  async function ask({ id, total }) {
    if (await confirm(eraseQuestion(total, WHICH))) undo.mutate(id);
  }

  if (isPending) return <Skeleton rows={1} />;
  if (!hasData)
    return <ErrorState title="Past imports didn’t load" error={error} onRetry={refetch} />;
  return (
    <>
      {items.length > 0 && <SectionTitle>Past imports</SectionTitle>}
      <Failure of={undo} />
      {items.map((item) => (
        <ImportRow
          key={item.id}
          item={item}
          busy={undo.isPending && undo.variables === item.id}
          onUndo={() => ask(item)}
        />
      ))}
      {hasMore && <Button variant="plain" label="Show more" onPress={loadMore} />}
      {dialog}
    </>
  );
}
