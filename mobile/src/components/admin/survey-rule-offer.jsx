import { ruleForSurvey } from '@domain/ready-rules';
import { Button, Failure, Notice } from '@/components/ui';
import { useIsUnwatched, useSaveAlertRule } from '@/hooks/use-alert-rules';
import { describeRule } from '@/utils/rule-words';

/** Shows while no rule covers the survey, and adds one that fits. */
export function SurveyRuleOffer({ survey }) {
  const isUnwatched = useIsUnwatched(survey);
  const save = useSaveAlertRule();
  const rule = ruleForSurvey(survey);
  const effect = `${describeRule({ ...rule, surveyKind: survey.kind })}${rule.autoTicket ? ', and open a ticket' : ''}`;
  const add = () => save.mutate(rule);

  if (save.isSuccess) return <Notice tone="good">{`Rule added: “${effect}”.`}</Notice>;
  if (!isUnwatched) return null;
  return (
    <>
      <Notice
        tone="caution"
        icon="bell-off-outline"
        action={<Button compact label="Add this rule" busy={save.isPending} onPress={add} />}
      >
        {`No rule covers this survey, so bad answers alert nobody. This one fits: “${effect}”.`}
      </Notice>
      <Failure of={save} />
    </>
  );
}
