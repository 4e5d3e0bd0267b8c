import { scoreTone } from '@domain/kpi';
import { oneLine, plural, shorten } from '@domain/text';
import { CardGroup, IconTile, ListRow, Notice, SectionTitle, Text } from '@/components/ui';
import { useTimeZone } from '@/stores/session';
import { SCORE_TONES } from '@/theme';
import { formatDateTime } from '@/utils/dates';

const SITES_NAMED = 8;

function SampleRow({ kind, row: { score, answeredAt, site, comment, answers } }) {
  const tone = SCORE_TONES[scoreTone(kind, score)];
  const { length } = Object.keys(answers);
  return (
    <ListRow
      bare
      leading={
        <IconTile tone={tone}>
          <Text variant="heading" tone={tone} maxFontSizeMultiplier={1.3}>
            {score}
          </Text>
        </IconTile>
      }
      title={formatDateTime(answeredAt, useTimeZone())}
      subtitle={[site ?? 'No site', ...(length > 0 ? [plural(length, 'other answer')] : [])].join(
        ' · ',
      )}
    >
      {Boolean(comment) && <Text>{shorten(oneLine(comment), 120)}</Text>}
    </ListRow>
  );
}

function describeNewSites(names) {
  const more = names.length - SITES_NAMED;
  const some = names.slice(0, SITES_NAMED).join(', ');
  return `Creates ${plural(names.length, 'site')}: ${some}${more > 0 ? ` and ${more} more` : ''}.`;
}

/** What stops the import, the first rows as they will be read, and what is worth a second look. */
export function ImportPreview({ kind, preview }) {
  const { problems, notes, sample, skipped, newSites, alreadyImported } = preview;
  const faults = problems.map(({ line, message }) => `Line ${line}: ${message}.`);
  return (
    <>
      {alreadyImported && (
        <Notice tone="bad">This file is already imported. Undo that to import it again.</Notice>
      )}
      {faults.length > 0 && (
        <Notice tone="bad">{['The file can’t be imported yet.', ...faults].join('\n')}</Notice>
      )}
      {notes.map((note) => (
        <Notice key={note} tone="caution">{`${note}.`}</Notice>
      ))}
      {sample.length > 0 && (
        <>
          <SectionTitle>First rows, as they will be read</SectionTitle>
          <CardGroup>
            {sample.map((row) => (
              <SampleRow key={row.line} kind={kind} row={row} />
            ))}
          </CardGroup>
        </>
      )}
      {skipped > 0 && <Notice>{`Skips ${plural(skipped, 'row')} with no score.`}</Notice>}
      {newSites.length > 0 && (
        <Notice icon="map-marker-outline">{describeNewSites(newSites)}</Notice>
      )}
    </>
  );
}
