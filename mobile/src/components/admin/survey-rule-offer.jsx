import { useRef } from 'react';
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

  // A second tap can come before the button shows that it is busy.
  const isTapped = useRef(false);
  function add() {
    if (isTapped.current) return;
    isTapped.current = true;
    save.mutate(rule, { onError: () => (isTapped.current = false) });
  }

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
