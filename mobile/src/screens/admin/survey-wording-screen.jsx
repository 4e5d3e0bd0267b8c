import { useLocalSearchParams } from 'expo-router';
import { preprocess } from 'zod';
import { formSettings } from '@domain/inputs/surveys';
import { LANGUAGES } from '@domain/languages';
import { LIMITS } from '@domain/limits';
import {
  Form,
  FormControl,
  FormField,
  goBack,
  Loaded,
  Picker,
  Screen,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { useSaveSurvey, useSurvey } from '@/hooks/use-surveys';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));

const schema = preprocess(
  (values) => ({ ...values, reasons: values.reasons.split('\n') }),
  formSettings,
);

function WordingForm({ survey }) {
  const { enabled, reasons, ...wording } = survey.form;
  const form = useSchemaForm(schema, { ...wording, reasons: reasons.join('\n') });
  const save = useSaveSurvey();

  async function submit(_values, changes) {
    await save.mutateAsync({ id: survey.id, form: changes });
    goBack();
  }

  return (
    <Form form={form} onSubmit={submit}>
      <FormControl
        name="language"
        as={Picker}
        label="Language"
        icon="translate"
        options={LANGUAGE_OPTIONS}
        valueLabel={wording.language}
        hint="For the form’s buttons and messages, and for each text below that you haven’t reworded."
      />
      <FormField name="question" label="Question" multiline />
      {!survey.anonymous && (
        <FormField
          name="reasons"
          label="Reasons"
          multiline
          placeholder={'Cleanliness\nWaiting time'}
          hint={`Optional. Up to ${LIMITS.reasons} short choices to tick, one on each line.`}
        />
      )}
      <FormField name="commentPrompt" label="Comment prompt" next="thanks" />
      <FormField name="thanks" label="Thank-you message" />
      <SubmitButton label="Save form" />
    </Form>
  );
}

export default function SurveyWordingScreen() {
  const { id } = useLocalSearchParams();
  return (
    <Screen title="Edit form">
      <Loaded query={useSurvey(id)}>{(survey) => <WordingForm survey={survey} />}</Loaded>
    </Screen>
  );
}
