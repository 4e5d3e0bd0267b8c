import { useLocalSearchParams } from 'expo-router';
import { siteInput } from '@domain/inputs/sites';
import { ArchiveButton } from '@/components/admin/archive-button';
import {
  Form,
  FormField,
  goBack,
  Loaded,
  Notice,
  Screen,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { useSaveSite, useSite } from '@/hooks/use-sites';

function SiteForm({ site }) {
  const form = useSchemaForm(siteInput, { name: site?.name ?? '' });
  const save = useSaveSite();
  return (
    <Form
      form={form}
      onSubmit={(values, changes) =>
        save.mutateAsync(site ? { id: site.id, ...changes } : values).then(goBack)
      }
    >
      <FormField
        name="name"
        label="Site name"
        icon="map-marker-outline"
        placeholder="Lobby"
        autoFocus={!site}
      />
      <SubmitButton label="Save site" />
    </Form>
  );
}

export default function SiteScreen() {
  const { id } = useLocalSearchParams();
  const query = useSite(id);
  const archiving = useSaveSite();
  return (
    <Screen title={id ? 'Site' : 'New site'}>
      {id ? (
        <Loaded query={query} rows={1}>
          {(site) => (
            <>
              {site.archived && (
                <Notice tone="caution">Archived. Answers that name this site are refused.</Notice>
              )}
              <SiteForm site={site} />
              <ArchiveButton
                record={site}
                noun="site"
                consequence="New answers that name it will be refused. Its responses and tickets stay, and you can restore it."
                save={archiving}
              />
            </>
          )}
        </Loaded>
      ) : (
        <SiteForm />
      )}
    </Screen>
  );
}
