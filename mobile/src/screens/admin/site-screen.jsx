import { router, useLocalSearchParams } from 'expo-router';
import { preprocess } from 'zod';
import { siteInput } from '@domain/inputs/sites';
import { ArchiveButton } from '@/components/admin/archive-button';
import { MemberPicker, RegionPicker } from '@/components/pickers/record-pickers';
import {
  Button,
  Form,
  FormControl,
  FormField,
  goBack,
  Loaded,
  Notice,
  Screen,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { useHasRegions } from '@/hooks/use-regions';
import { useSaveSite, useSite } from '@/hooks/use-sites';
import { namedIn } from '@/utils/named-in';

// The pickers hold `{ id, name }` under the server's names for them, by which their errors find them.
const schema = preprocess(
  ({ name, regionId, assigneeId }) => ({
    name,
    regionId: regionId?.id ?? null,
    assigneeId: assigneeId?.id ?? null,
  }),
  siteInput,
);

function SiteForm({ site }) {
  const form = useSchemaForm(schema, {
    name: site?.name ?? '',
    regionId: namedIn(site, 'region'),
    assigneeId: namedIn(site, 'assignee'),
  });
  const hasRegions = useHasRegions();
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
      {hasRegions && (
        <FormControl
          name="regionId"
          as={RegionPicker}
          label="Region"
          icon="map-outline"
          noneLabel="No region"
        />
      )}
      <FormControl
        name="assigneeId"
        as={MemberPicker}
        label="Person in charge"
        icon="account-outline"
        noneLabel="Nobody"
        hint="Alert rules can assign this site’s tickets to them."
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
        <>
          <SiteForm />
          <Button
            variant="plain"
            icon="playlist-plus"
            label="Add many at once"
            onPress={() => router.replace('/settings/sites/many')}
          />
        </>
      )}
    </Screen>
  );
}
