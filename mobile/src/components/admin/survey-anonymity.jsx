import { Button, Failure, Notice, useConfirm } from '@/components/ui';
import { useSaveSurvey } from '@/hooks/use-surveys';
import { ANONYMITY } from '@/utils/survey-words';

const QUESTION = {
  title: 'Make this survey anonymous?',
  message: `${ANONYMITY} It takes no reasons, further answers or imports. Earlier answers stay as they are. This can’t be undone.`,
  action: 'Make anonymous for good',
};

/** Says what managers see of a survey's answers, and offers to make it less. */
export function SurveyAnonymity({ survey }) {
  const save = useSaveSurvey();
  const [confirm, dialog] = useConfirm();
  if (survey.anonymous) {
    return (
      <Notice icon="incognito">
        {`Anonymous. ${ANONYMITY} It hides who answered, not what was written.`}
      </Notice>
    );
  }

  async function makeAnonymous() {
    if (await confirm(QUESTION)) save.mutate({ id: survey.id, anonymous: true });
  }
  const isForEmployees = survey.kind === 'enps';
  return (
    <>
      <Notice
        tone={isForEmployees ? 'caution' : 'quiet'}
        icon="eye-outline"
        action={
          <Button
            compact
            variant={isForEmployees ? 'primary' : 'plain'}
            className={isForEmployees ? undefined : '-my-2 -ml-4'}
            label="Make anonymous"
            busy={save.isPending}
            onPress={makeAnonymous}
          />
        }
      >
        Not anonymous. Managers see each answer as it arrives, with its time and site.
      </Notice>
      <Failure of={save} />
      {dialog}
    </>
  );
}
