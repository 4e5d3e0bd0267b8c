import { useState } from 'react';
import { SitePicker } from '@/components/pickers/record-pickers';
import { Button, Card, CopyBox, Failure, SectionTitle, Text, useConfirm } from '@/components/ui';
import { useSites } from '@/hooks/use-sites';
import { useRotateKey } from '@/hooks/use-surveys';
import { useSession } from '@/stores/session';
import { intakeRequest } from '@/utils/intake-request';
import { describeScale } from '@/utils/survey-words';

function IntakeKey({ survey }) {
  const rotation = useRotateKey();
  const [confirm, dialog] = useConfirm();

  async function rotate() {
    const agreed = await confirm({
      title: 'Replace the intake key?',
      message:
        'The present key stops working at once. Every form that uses it must be given the new one.',
      action: 'Replace key',
      danger: true,
    });
    if (agreed) rotation.mutate(survey.id);
  }

  return (
    <Card className="gap-2">
      <Text variant="detail" tone="quiet">
        You need this only to send answers from a form or tool of your own.
      </Text>
      <CopyBox name="key" text={survey.intakeKey} />
      <Failure of={rotation} />
      <Button
        compact
        variant="plain"
        icon="refresh"
        label="Rotate key"
        busy={rotation.isPending}
        onPress={rotate}
        className="-mb-2"
      />
      {dialog}
    </Card>
  );
}

function ExampleRequest({ survey }) {
  const serverUrl = useSession((session) => session.serverUrl);
  const [chosen, choose] = useState();
  const [firstSite = null] = useSites({ surveyId: survey.id }).items;
  const site = chosen === undefined ? firstSite : chosen;
  return (
    <Card className="gap-3">
      <Text variant="detail" tone="quiet">
        {`Have your form send this for each answer, with a score from ${describeScale(survey.kind)}. Running it in a terminal stores a real answer.`}
      </Text>
      <SitePicker
        label="Site"
        noneLabel="No site"
        surveyId={survey.id}
        value={site}
        onChange={choose}
      />
      <CopyBox name="request" text={intakeRequest({ serverUrl, survey, siteId: site?.id })} />
    </Card>
  );
}

/** All that is needed to point a form at this survey. */
export function SurveyWiring({ survey }) {
  return (
    <>
      <SectionTitle>Intake key</SectionTitle>
      <IntakeKey survey={survey} />
      <SectionTitle>Connect your own form</SectionTitle>
      <ExampleRequest key={survey.siteIds.join()} survey={survey} />
    </>
  );
}
