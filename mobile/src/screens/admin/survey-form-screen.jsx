import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { preprocess } from 'zod';
import { surveyInput } from '@domain/inputs/surveys';
import { KINDS, SURVEY_KINDS } from '@domain/kpi';
import { SiteSetField } from '@/components/admin/site-set-field';
import {
  Card,
  ChoiceList,
  Field,
  Form,
  FormControl,
  FormField,
  goBack,
  Loaded,
  Screen,
  SubmitButton,
  SwitchRow,
  useSchemaForm,
} from '@/components/ui';
import { KIND_LOOKS } from '@/data/constants/kinds';
import { useSaveSurvey, useSurvey } from '@/hooks/use-surveys';
import { ANONYMITY, describeScale } from '@/utils/survey-words';

const KIND_OPTIONS = KINDS.map((kind) => ({
  value: kind,
  label: `${SURVEY_KINDS[kind].label}, scored ${describeScale(kind)}`,
  hint: KIND_LOOKS[kind].asks,
  icon: KIND_LOOKS[kind].icon,
}));

/** Until the switch is touched it is null, and follows the kind. */
const isAnonymous = ({ anonymous, kind }) => anonymous ?? kind === 'enps';

function AnonymousSwitch({ value, onChange }) {
  const kind = useWatch({ name: 'kind' });
  return (
    <Card padded={false}>
      <SwitchRow
        icon="incognito"
        label="Anonymous"
        hint={`${ANONYMITY} It can’t be turned off later.`}
        value={isAnonymous({ anonymous: value, kind })}
        onChange={onChange}
      />
    </Card>
  );
}

// The field holds `{ id, name }` under the server's name for it, by which its errors find it.
const schema = preprocess(
  (values) => ({
    ...values,
    anonymous: isAnonymous(values),
    siteIds: values.siteIds.map(({ id }) => id),
  }),
  surveyInput,
);

function SurveyForm({ survey }) {
  const { id, name, kind, sites } = survey;
  const form = useSchemaForm(schema, { name, kind, anonymous: null, siteIds: sites });
  const save = useSaveSurvey();

  async function submit(values, changes) {
    const saved = await save.mutateAsync(
      id ? { id, ...changes } : { ...values, form: { enabled: true } },
    );
    if (id) goBack();
    else router.replace(`/settings/surveys/${saved.id}`);
  }

  return (
    <Form form={form} onSubmit={submit}>
      <FormField
        name="name"
        label="Survey name"
        icon="clipboard-text-outline"
        placeholder="After your visit"
      />
      {!id && (
        <Field label="Kind" hint="This can’t be changed later.">
          <FormControl name="kind" as={ChoiceList} label="Kind" options={KIND_OPTIONS} />
        </Field>
      )}
      {!id && <FormControl name="anonymous" as={AnonymousSwitch} />}
      <FormControl name="siteIds" as={SiteSetField} />
      <SubmitButton label="Save survey" />
    </Form>
  );
}

export default function SurveyFormScreen() {
  const { id, kind } = useLocalSearchParams();
  const query = useSurvey(id);
  return (
    <Screen title={id ? 'Edit survey' : 'Create survey'}>
      {id ? (
        <Loaded query={query}>{(survey) => <SurveyForm survey={survey} />}</Loaded>
      ) : (
        <SurveyForm
          survey={{ name: '', kind: KINDS.includes(kind) ? kind : KINDS[0], sites: [] }}
        />
      )}
    </Screen>
  );
}
