import { useLocalSearchParams } from 'expo-router';
import { plural } from '@domain/text';
import { ImportDraft } from '@/components/files/import-draft';
import { PastImports } from '@/components/files/past-imports';
import { JobProgress, Loaded, Screen } from '@/components/ui';
import { useImportDraft, useImportJob } from '@/hooks/use-imports';
import { useSurvey } from '@/hooks/use-surveys';

function wordsFor({ kind, total, skipped }) {
  if (kind !== 'import') return { label: 'Undoing', doneMessage: 'The import is undone.' };
  const rest = skipped > 0 ? ` Skipped ${plural(skipped, 'row')} with no score.` : '';
  return { label: 'Importing', doneMessage: `Imported ${plural(total, 'response')}.${rest}` };
}

export default function ImportScreen() {
  const { surveyId } = useLocalSearchParams();
  const query = useSurvey(surveyId);
  const { job, isRunning, follow, dismiss, undo } = useImportJob(surveyId);
  const importing = useImportDraft(surveyId, follow);
  const isDrafting = Boolean(importing.draft);
  return (
    // The key puts the top of the page in view when a file is chosen and when its import begins.
    <Screen key={isDrafting} title="Import" subtitle={query.data?.name}>
      <Loaded query={query}>
        {(survey) => (
          <>
            {job && !isDrafting && <JobProgress job={job} onDismiss={dismiss} {...wordsFor(job)} />}
            {!isRunning && <ImportDraft survey={survey} importing={importing} />}
            {!isDrafting && <PastImports surveyId={surveyId} undo={undo} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
