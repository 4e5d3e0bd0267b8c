import { useWatch } from 'react-hook-form';
import { organisationChanges } from '@domain/inputs/accounts';
import {
  Chip,
  Form,
  FormField,
  goBack,
  Screen,
  SubmitButton,
  useSchemaForm,
  VERBATIM,
} from '@/components/ui';
import { useUpdateOrganisation } from '@/hooks/use-account';
import { useOrganisation } from '@/stores/session';
import { deviceTimeZone } from '@/utils/dates';

export default function OrganisationScreen() {
  const { name, timeZone } = useOrganisation();
  const form = useSchemaForm(organisationChanges, { name, timeZone });
  const typedZone = useWatch({ control: form.control, name: 'timeZone' });
  const deviceZone = deviceTimeZone();
  const update = useUpdateOrganisation();
  return (
    <Screen title="Organisation">
      <Form form={form} onSubmit={(values) => update.mutateAsync(values).then(goBack)}>
        <FormField name="name" label="Organisation name" icon="domain" next="timeZone" />
        <FormField
          name="timeZone"
          label="Time zone"
          icon="earth"
          hint="A name such as Europe/London. It decides where each day starts, so changing it moves every figure."
          {...VERBATIM}
        />
        {typedZone !== deviceZone && (
          <Chip
            icon="cellphone"
            label={`Use this device’s: ${deviceZone}`}
            className="-mt-2 self-start"
            onPress={() =>
              form.setValue('timeZone', deviceZone, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
        <SubmitButton label="Save" />
      </Form>
    </Screen>
  );
}
