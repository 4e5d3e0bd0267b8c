import { LIMITS } from '@domain/limits';
import { Form, FormField, SubmitButton, useSchemaForm, VERBATIM } from '@/components/ui';
import { serverAddress } from '@/data/api/server-address';
import { ASKS_FOR_SERVER } from '@/data/constants/server';
import { useSession } from '@/stores/session';

export const FIELDS = {
  name: { name: 'name', label: 'Your name', icon: 'account-outline', autoComplete: 'name' },
  organisationName: { name: 'organisationName', label: 'Organisation name', icon: 'domain' },
  email: {
    name: 'email',
    label: 'Email',
    icon: 'email-outline',
    inputMode: 'email',
    autoComplete: 'email',
    ...VERBATIM,
  },
  password: {
    name: 'password',
    label: 'Password',
    icon: 'lock-outline',
    secret: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    name: 'password',
    label: 'Password',
    icon: 'lock-outline',
    secret: true,
    autoComplete: 'new-password',
    hint: `At least ${LIMITS.passwordMin} characters`,
  },
  code: { name: 'code', icon: 'key-outline', autoCapitalize: 'characters', autoCorrect: false },
};

const SERVER_FIELD = {
  name: 'serverUrl',
  label: 'Server address',
  icon: 'server-outline',
  inputMode: 'url',
  placeholder: 'https://feedback.example.com',
  hint: 'Ask your admin if you don’t know it',
  ...VERBATIM,
};

/** A form that ends signed in. On a phone it also asks which server to talk to. */
export function AuthForm({ schema, fields, given, action, onSubmit, guard }) {
  const serverUrl = useSession((session) => session.serverUrl);
  const shown = ASKS_FOR_SERVER ? [...fields, SERVER_FIELD] : fields;
  const form = useSchemaForm(
    ASKS_FOR_SERVER ? schema.extend({ serverUrl: serverAddress }) : schema,
    {
      ...Object.fromEntries(fields.map(({ name }) => [name, ''])),
      ...(ASKS_FOR_SERVER && { serverUrl }),
      ...given,
    },
  );
  return (
    <Form form={form} onSubmit={onSubmit} guard={guard}>
      {shown.map((field, index) => (
        <FormField key={field.name} next={shown[index + 1]?.name} {...field} />
      ))}
      <SubmitButton label={action} className="mt-1" />
    </Form>
  );
}
