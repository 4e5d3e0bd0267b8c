import { router, useLocalSearchParams } from 'expo-router';
import { ArchiveButton } from '@/components/admin/archive-button';
import { SurveyAnonymity } from '@/components/admin/survey-anonymity';
import { FormControls, FormIsOff } from '@/components/admin/survey-form-controls';
import { SurveyRuleOffer } from '@/components/admin/survey-rule-offer';
import { SurveySharing } from '@/components/admin/survey-sharing';
import { SurveyWiring } from '@/components/admin/survey-wiring';
import { ImportLink } from '@/components/files/import-link';
import { Button, ListRow, Loaded, Notice, Screen } from '@/components/ui';
import { KIND_LOOKS } from '@/data/constants/kinds';
import { useSaveSurvey, useSurvey } from '@/hooks/use-surveys';
import { describeSurvey } from '@/utils/survey-words';

function Collecting({ survey }) {
  const { enabled } = survey.form;
  return (
    <>
      {enabled ? <SurveySharing survey={survey} /> : <FormIsOff survey={survey} />}
      <SurveyRuleOffer key={survey.anonymous} survey={survey} />
      <SurveyAnonymity survey={survey} />
      {enabled && <FormControls survey={survey} />}
      {!survey.anonymous && <ImportLink survey={survey} />}
      <SurveyWiring survey={survey} />
    </>
  );
}

function describeArchiving({ anonymous }) {
  const held = anonymous ? ' Answers still held back show now, if there are five or more.' : '';
  return `Its form and key will refuse answers from now on.${held} Its responses stay in the feed and the scores, and you can restore it.`;
}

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
              <Collecting survey={survey} />
            )}
            <ArchiveButton
              record={survey}
              noun="survey"
              consequence={describeArchiving(survey)}
              save={archiving}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
