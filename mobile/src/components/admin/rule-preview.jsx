import { useFormState } from 'react-hook-form';
import { HeroCard, Notice, Text } from '@/components/ui';
import { useSurvey } from '@/hooks/use-surveys';
import {
  describeCoverage,
  describeRule,
  describeTicket,
  notesOn,
  thresholdWarning,
} from '@/utils/rule-words';

export function RuleSentence({ rule }) {
  return (
    <HeroCard className="gap-1.5">
      <Text variant="heading" tone="white" aria-live="polite">
        {`${describeRule(rule)}${rule.autoTicket ? `, and open ${describeTicket(rule)}` : ''}.`}
      </Text>
      {[describeCoverage(rule), ...notesOn(rule)].map((note) => (
        <Text key={note} variant="detail" tone="white">
          {`${note}.`}
        </Text>
      ))}
    </HeroCard>
  );
}

/** Gives way to the field's own error, which may say the same. */
export function ThresholdWarning({ rule }) {
  const warning = !useFormState().errors.threshold && thresholdWarning(rule);
  return warning && <Notice tone="caution">{warning}</Notice>;
}

export function AnonymousWarning({ surveyId }) {
  if (!useSurvey(surveyId).data?.anonymous) return null;
  return (
    <Notice tone="caution">
      This survey is anonymous, so no single answer raises an alert. Use a falling KPI instead.
    </Notice>
  );
}
