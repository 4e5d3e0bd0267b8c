import { router, useLocalSearchParams } from 'expo-router';
import { preprocess } from 'zod';
import { surveyInput } from '@domain/inputs/surveys';
import { KINDS, SURVEY_KINDS } from '@domain/kpi';
import { SiteSetField } from '@/components/admin/site-set-field';
import {
  ChoiceList,
  Field,
  Form,
  FormControl,
  FormField,
  goBack,
  Loaded,
  Screen,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { KIND_LOOKS } from '@/data/constants/kinds';
import { useSaveSurvey, useSurvey } from '@/hooks/use-surveys';
import { describeScale } from '@/utils/survey-words';

const KIND_OPTIONS = KINDS.map((kind) => ({
  value: kind,
  label: `${SURVEY_KINDS[kind].label}, scored ${describeScale(kind)}`,
  hint: KIND_LOOKS[kind].asks,
  icon: KIND_LOOKS[kind].icon,
}));

// The field holds `{ id, name }` under the server's name for it, by which its errors find it.
const schema = preprocess(
  (values) => ({ ...values, siteIds: values.siteIds.map(({ id }) => id) }),
  surveyInput,
);

function SurveyForm({ survey = { name: '', kind: KINDS[0], sites: [] } }) {
  const { id, name, kind, sites } = survey;
  const form = useSchemaForm(schema, { name, kind, siteIds: sites });
  const save = useSaveSurvey();

  async function submit(values, changes) {
    const saved = await save.mutateAsync(id ? { id, ...changes } : values);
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
      <FormControl name="siteIds" as={SiteSetField} />
      <SubmitButton label="Save survey" />
    </Form>
  );
}

export default function SurveyFormScreen() {
  const { id } = useLocalSearchParams();
  const query = useSurvey(id);
  return (
    <Screen title={id ? 'Edit survey' : 'Create survey'}>
      {id ? (
        <Loaded query={query}>{(survey) => <SurveyForm survey={survey} />}</Loaded>
      ) : (
        <SurveyForm />
      )}
    </Screen>
  );
}
