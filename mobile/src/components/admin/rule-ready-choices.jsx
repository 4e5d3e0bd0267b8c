import { useFormContext } from 'react-hook-form';
import { RULE_DEFAULTS } from '@domain/alert-rules';
import { READY_RULES } from '@domain/ready-rules';
import { valuesOf } from '@/components/admin/rule-values';
import { ChoiceList, Field } from '@/components/ui';
import { useSurveys } from '@/hooks/use-surveys';

const CHOICES = [
  {
    value: 'washroom',
    kind: 'csat',
    label: 'A washroom needs cleaning',
    hint: 'Low scores make one ticket, for the site’s person',
    icon: 'broom',
  },
  {
    value: 'morale',
    kind: 'enps',
    label: 'Morale drops',
    hint: 'Over a week, eNPS at any one site is below 0',
    icon: 'account-heart-outline',
  },
  {
    value: 'complaint',
    label: 'A complaint isn’t resolved',
    hint: 'A ticket is still unresolved after a day',
    icon: 'clock-alert-outline',
  },
];

const isLike = (draft, ready) =>
  Object.entries(ready).every(([name, value]) => String(draft[name]) === String(value));

/** Each fills in the enclosing form, and stays marked until the form says something else. */
export function ReadyChoices({ draft }) {
  const form = useFormContext();
  const surveys = useSurveys();

  /** The survey already picked if it is of this kind, or else the only one that is. */
  function surveyOfKind(kind) {
    if (kind === draft.surveyKind) return form.getValues('surveyId');
    const [only, another] = surveys.items.filter((survey) => survey.kind === kind);
    return only && !another && !surveys.hasMore ? { id: only.id, name: only.name, kind } : null;
  }

  function fillIn(choice) {
    const { siteId, regionId, ...values } = valuesOf({ ...RULE_DEFAULTS, ...READY_RULES[choice] });
    values.surveyId = surveyOfKind(CHOICES.find(({ value }) => value === choice).kind);
    for (const [name, value] of Object.entries(values))
      form.setValue(name, value, { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <Field label="Start from">
      <ChoiceList
        label="Ready rules"
        options={CHOICES}
        value={CHOICES.find(({ value }) => isLike(draft, READY_RULES[value]))?.value}
        onChange={fillIn}
      />
    </Field>
  );
}
