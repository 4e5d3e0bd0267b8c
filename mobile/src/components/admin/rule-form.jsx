import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { discriminatedUnion, literal, preprocess } from 'zod';
import { ANY, RULE_TYPES } from '@domain/alert-rules';
import { labelledRuleInput } from '@domain/inputs/alert-rules';
import { LIMITS } from '@domain/limits';
import { SitePicker, SurveyPicker } from '@/components/pickers/record-pickers';
import {
  Card,
  ChoiceList,
  Form,
  FormControl,
  FormField,
  goBack,
  HeroCard,
  SubmitButton,
  SwitchRow,
  Text,
  useSchemaForm,
} from '@/components/ui';
import { useSaveAlertRule } from '@/hooks/use-alert-rules';
import { describeCoverage, describeRule, describeThreshold, RULE_LOOKS } from '@/utils/rule-words';

const TYPE_OPTIONS = RULE_TYPES.map((value) => ({ value, ...RULE_LOOKS[value] }));
const WINDOW_LABEL = 'Hours to look back';

export const STARTING_THRESHOLDS = {
  single_score_below: 4,
  kpi_below: 0,
  unresolved_ticket_over: 24,
};

const valuesOf = (rule) => ({
  type: rule.type,
  threshold: String(rule.threshold),
  windowHours: String(rule.windowHours),
  autoTicket: rule.autoTicket,
  surveyId:
    rule.surveyId === ANY
      ? null
      : { id: rule.surveyId, name: rule.surveyName, kind: rule.surveyKind },
  siteId: rule.siteId === ANY ? null : { id: rule.siteId, name: rule.siteName },
});

/** The rule that the form stands for, without the fields that its type does not use. */
const ruleOf = ({ type, threshold, windowHours, autoTicket, surveyId: survey, siteId: site }) => ({
  type,
  threshold,
  windowHours: type === 'kpi_below' ? windowHours : undefined,
  autoTicket: autoTicket && type !== 'unresolved_ticket_over',
  surveyId: survey?.id ?? ANY,
  surveyName: survey?.name,
  surveyKind: survey?.kind,
  siteId: site?.id ?? ANY,
  siteName: site?.name,
});

const inputOf = (type) =>
  labelledRuleInput({
    threshold: `“${describeThreshold({ type }).label}”`,
    windowHours: `“${WINDOW_LABEL}”`,
  }).safeExtend({ type: literal(type) });

const schema = preprocess(ruleOf, discriminatedUnion('type', RULE_TYPES.map(inputOf)));

function Sentence({ rule }) {
  return (
    <HeroCard className="gap-1.5">
      <Text variant="heading" tone="white" aria-live="polite">
        {`${describeRule(rule)}${rule.autoTicket ? ', and open a ticket' : ''}.`}
      </Text>
      <Text variant="detail" tone="white">
        {`${describeCoverage(rule)}.`}
      </Text>
    </HeroCard>
  );
}

export function RuleForm({ rule, guard }) {
  const form = useSchemaForm(schema, valuesOf(rule));
  const draft = ruleOf(useWatch({ control: form.control }));
  const save = useSaveAlertRule();

  // A threshold means something else under each type, so it does not carry over.
  function changeType(type) {
    if (type === draft.type) return;
    const threshold = type === rule.type ? rule.threshold : STARTING_THRESHOLDS[type];
    form.setValue('type', type, { shouldDirty: true });
    form.setValue('threshold', String(threshold), { shouldDirty: true, shouldValidate: true });
  }

  function submit(values, changes) {
    // Nor is either saved without the other, or without what the type rules out.
    const { type, threshold, autoTicket } = values;
    const condition = ('type' in changes || 'threshold' in changes) && {
      type,
      threshold,
      ...(type === 'unresolved_ticket_over' && { autoTicket }),
    };
    return save
      .mutateAsync(rule.id ? { id: rule.id, ...changes, ...condition } : values)
      .then(goBack);
  }

  return (
    <Form form={form} guard={guard} onSubmit={submit}>
      <ChoiceList
        label="Type of rule"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={changeType}
      />
      <View className="flex-row gap-2.5">
        <FormControl
          name="surveyId"
          as={SurveyPicker}
          label="Survey"
          noneLabel="Any survey"
          className="flex-1"
        />
        <FormControl
          name="siteId"
          as={SitePicker}
          label="Site"
          noneLabel="Any site"
          className="flex-1"
        />
      </View>
      <FormField
        name="threshold"
        // A number pad has no minus sign on iOS.
        keyboardType={draft.type === 'kpi_below' ? 'numbers-and-punctuation' : 'number-pad'}
        {...describeThreshold(draft)}
      />
      {draft.type === 'kpi_below' && (
        <FormField
          name="windowHours"
          label={WINDOW_LABEL}
          keyboardType="number-pad"
          hint={`From 1 to ${LIMITS.windowHours}`}
        />
      )}
      {draft.type !== 'unresolved_ticket_over' && (
        <Card padded={false}>
          <FormControl
            name="autoTicket"
            as={SwitchRow}
            label="Open a ticket"
            hint="High priority, with nobody assigned"
          />
        </Card>
      )}
      <Sentence rule={draft} />
      <SubmitButton label="Save rule" />
    </Form>
  );
}
