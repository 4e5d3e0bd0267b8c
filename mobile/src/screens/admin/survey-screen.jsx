import { router, useLocalSearchParams } from 'expo-router';
import { ArchiveButton } from '@/components/admin/archive-button';
import { SurveyWiring } from '@/components/admin/survey-wiring';
import { Button, ListRow, Loaded, Notice, Screen } from '@/components/ui';
import { KIND_LOOKS } from '@/data/constants/kinds';
import { useSaveSurvey, useSurvey } from '@/hooks/use-surveys';
import { describeSurvey } from '@/utils/survey-words';

export default function SurveyScreen() {
  const { id } = useLocalSearchParams();
  const archiving = useSaveSurvey();
  const edit = () => router.push({ pathname: '/settings/surveys/edit', params: { id } });
  return (
    <Screen title="Survey">
      <Loaded query={useSurvey(id)}>
        {(survey) => (
          <>
            <ListRow
              icon={KIND_LOOKS[survey.kind].icon}
              title={survey.name}
              subtitle={describeSurvey(survey)}
              trailing={<Button compact variant="secondary" label="Edit" onPress={edit} />}
            />
            {survey.archived ? (
              <Notice tone="caution">
                Archived. New answers are refused; earlier ones stay in the feed and the scores.
              </Notice>
            ) : (
              <SurveyWiring survey={survey} />
            )}
            <ArchiveButton
              record={survey}
              noun="survey"
              consequence="Its key will be refused from now on. Its responses stay in the feed and the scores, and you can restore it."
              save={archiving}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
