import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { preprocess } from 'zod';
import { ANY, RULE_TYPES } from '@domain/alert-rules';
import { ruleInput } from '@domain/inputs/alert-rules';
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
  survey:
    rule.surveyId === ANY
      ? null
      : { id: rule.surveyId, name: rule.surveyName, kind: rule.surveyKind },
  site: rule.siteId === ANY ? null : { id: rule.siteId, name: rule.siteName },
});

/** The rule that the form stands for, without the fields that its type does not use. */
const ruleOf = ({ type, threshold, windowHours, autoTicket, survey, site }) => ({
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

const schema = preprocess(ruleOf, ruleInput);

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

  return (
    <Form
      form={form}
      guard={guard}
      onSubmit={(values) => save.mutateAsync({ id: rule.id, ...values }).then(goBack)}
    >
      <ChoiceList
        label="Type of rule"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={changeType}
      />
      <View className="flex-row gap-2.5">
        <FormControl
          name="survey"
          as={SurveyPicker}
          label="Survey"
          noneLabel="Any survey"
          className="flex-1"
        />
        <FormControl
          name="site"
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
          label="Hours to look back"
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
