import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ANY, RULE_TYPES } from '@domain/alert-rules';
import { LIMITS } from '@domain/limits';
import { startingThreshold } from '@domain/ready-rules';
import { RuleOptions } from '@/components/admin/rule-options';
import { AnonymousWarning, RuleSentence, ThresholdWarning } from '@/components/admin/rule-preview';
import { ReadyChoices } from '@/components/admin/rule-ready-choices';
import {
  changesToSave,
  ruleOf,
  ruleSchema,
  valuesOf,
  WINDOW_LABEL,
} from '@/components/admin/rule-values';
import {
  RegionPicker,
  SIDE_BY_SIDE,
  SitePicker,
  SurveyPicker,
} from '@/components/pickers/record-pickers';
import {
  Field,
  Form,
  FormControl,
  FormField,
  goBack,
  SegmentedControl,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { useSaveAlertRule } from '@/hooks/use-alert-rules';
import { useHasRegions } from '@/hooks/use-regions';
import { describeThreshold, RULE_LOOKS } from '@/utils/rule-words';

const TYPE_OPTIONS = RULE_TYPES.map((value) => ({ value, label: RULE_LOOKS[value].label }));

export function RuleForm({ rule, guard }) {
  const form = useSchemaForm(ruleSchema, valuesOf(rule));
  const draft = ruleOf(useWatch({ control: form.control }));
  const save = useSaveAlertRule();
  const showsRegion = useHasRegions() || rule.regionId !== ANY;
  const surveyId = draft.surveyId === ANY ? undefined : draft.surveyId;
  const set = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  // A threshold means something else under each type, so it does not carry over.
  function changeType(type) {
    if (type === draft.type) return;
    const isAsSaved = rule.id && type === rule.type;
    set('type', type);
    set(
      'threshold',
      String(isAsSaved ? rule.threshold : startingThreshold(type, draft.surveyKind)),
    );
  }

  // It follows the survey's scale until somebody has chosen another.
  function changeSurvey(survey) {
    const startFor = (kind) => String(startingThreshold(draft.type, kind));
    const isOurs = draft.threshold === startFor(draft.surveyKind);
    set('surveyId', survey);
    set('threshold', isOurs ? startFor(survey?.kind) : draft.threshold);
  }

  const changePlace = (name, other) => (place) => {
    set(name, place);
    if (place) set(other, null);
  };

  const submit = (values, changes) =>
    save
      .mutateAsync(rule.id ? { id: rule.id, ...changesToSave(values, changes) } : values)
      .then(goBack);

  return (
    <Form form={form} guard={guard} onSubmit={submit}>
      {!rule.id && <ReadyChoices draft={draft} />}
      <Field label="Type of rule" hint={RULE_LOOKS[draft.type].hint}>
        <SegmentedControl
          label="Type of rule"
          options={TYPE_OPTIONS}
          value={draft.type}
          onChange={changeType}
        />
      </Field>
      <FormControl
        name="surveyId"
        as={SurveyPicker}
        label="Survey"
        noneLabel="Any survey"
        onChange={changeSurvey}
      />
      {surveyId && draft.type === 'single_score_below' && <AnonymousWarning surveyId={surveyId} />}
      <View className="flex-row flex-wrap gap-2.5">
        {showsRegion && (
          <FormControl
            name="regionId"
            as={RegionPicker}
            label="Region"
            noneLabel="Any region"
            onChange={changePlace('regionId', 'siteId')}
            className={SIDE_BY_SIDE}
          />
        )}
        <FormControl
          name="siteId"
          as={SitePicker}
          label="Site"
          noneLabel="Any site"
          surveyId={surveyId}
          onChange={changePlace('siteId', 'regionId')}
          className={SIDE_BY_SIDE}
        />
      </View>
      <FormField
        name="threshold"
        // A number pad has no minus sign on iOS.
        keyboardType={draft.type === 'kpi_below' ? 'numbers-and-punctuation' : 'number-pad'}
        {...describeThreshold(draft)}
      />
      <ThresholdWarning rule={draft} />
      {draft.type === 'kpi_below' && (
        <FormField
          name="windowHours"
          label={WINDOW_LABEL}
          keyboardType="number-pad"
          hint={`From 1 to ${LIMITS.windowHours}`}
        />
      )}
      {draft.type !== 'unresolved_ticket_over' && <RuleOptions draft={draft} />}
      <RuleSentence rule={draft} />
      <SubmitButton label="Save rule" />
    </Form>
  );
}
