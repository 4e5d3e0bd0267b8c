import { accessChanges } from '@domain/inputs/accounts';
import {
  Button,
  Form,
  FormControl,
  ListRow,
  Loaded,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { useChangeAccess } from '@/hooks/use-members';
import { useNamedScope, useScopeWords } from '@/hooks/use-scope';
import { useHasSeveralSites } from '@/hooks/use-sites';
import { SCOPE_CHOICES } from '@/utils/scope-words';
import { ScopeField, withNamedScope } from './scope-field';

const schema = withNamedScope(accessChanges);

export function MemberScopeRow({ member: { role, scope }, onPress }) {
  const words = useScopeWords(scope);
  const hasSeveralSites = useHasSeveralSites();
  if (!scope && !hasSeveralSites) return null;
  return (
    <ListRow
      icon="map-marker-multiple-outline"
      title="Their sites"
      subtitle={words ?? SCOPE_CHOICES[role].without.label}
      onPress={onPress}
    />
  );
}

function ScopeForm({ member: { userId, role }, scope, onDone }) {
  const form = useSchemaForm(schema, { scope });
  const change = useChangeAccess();

  async function save(values, changes) {
    if ('scope' in changes) await change.mutateAsync({ userId, ...changes });
    onDone();
  }

  return (
    <Form form={form} onSubmit={save} guard={false}>
      <FormControl name="scope" as={ScopeField} forRole={role} />
      <SubmitButton label="Save their sites" />
      <Button variant="plain" label="Cancel" onPress={onDone} />
    </Form>
  );
}

export function MemberScopeEditor(props) {
  const named = useNamedScope(props.member.scope);
  if (!props.member.scope) return <ScopeForm {...props} scope={null} />;
  return (
    <Loaded query={named} rows={2}>
      {(scope) => <ScopeForm {...props} scope={scope} />}
    </Loaded>
  );
}
