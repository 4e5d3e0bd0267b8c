import { router, useLocalSearchParams } from 'expo-router';
import { regionInput } from '@domain/inputs/sites';
import { plural } from '@domain/text';
import {
  Button,
  CardGroup,
  Failure,
  Form,
  FormField,
  goBack,
  ListRow,
  Loaded,
  Screen,
  SectionTitle,
  SubmitButton,
  useConfirm,
  useSchemaForm,
} from '@/components/ui';
import { useDeleteRegion, useRegion, useSaveRegion } from '@/hooks/use-regions';

const DELETING = {
  title: 'Delete this region?',
  message:
    'Its sites stay, with their answers and tickets. Members and invites that had those sites through it lose them.',
  action: 'Delete',
  danger: true,
};

function RegionForm({ region }) {
  const form = useSchemaForm(regionInput, { name: region?.name ?? '' });
  const save = useSaveRegion();

  async function submit(values, changes) {
    if (region) return save.mutateAsync({ id: region.id, ...changes }).then(goBack);
    const { id } = await save.mutateAsync(values);
    router.replace(`/settings/regions/${id}`);
  }

  return (
    <Form form={form} onSubmit={submit}>
      <FormField
        name="name"
        label="Region name"
        icon="map-outline"
        placeholder="North"
        autoFocus={!region}
      />
      <SubmitButton label="Save region" />
    </Form>
  );
}

function RegionSites({ region: { id, siteCount } }) {
  return (
    <>
      <SectionTitle>{plural(siteCount, 'site')}</SectionTitle>
      <CardGroup>
        <ListRow
          bare
          icon="format-list-checks"
          title="Choose sites"
          subtitle="Tick them, or all that match a search"
          onPress={() => router.push({ pathname: '/settings/regions/sites', params: { id } })}
        />
        <ListRow
          bare
          icon="playlist-plus"
          title="Paste a list of sites"
          subtitle="New or existing, one name a line"
          onPress={() =>
            router.push({ pathname: '/settings/sites/many', params: { regionId: id } })
          }
        />
      </CardGroup>
    </>
  );
}

export default function RegionScreen() {
  const { id } = useLocalSearchParams();
  const query = useRegion(id);
  const deletion = useDeleteRegion();
  const [confirm, dialog] = useConfirm();

  async function remove() {
    if (await confirm(DELETING)) deletion.mutate(id, { onSuccess: goBack });
  }

  return (
    <Screen title={id ? 'Region' : 'New region'}>
      {id ? (
        <Loaded query={query}>
          {(region) => (
            <>
              <RegionForm region={region} />
              <RegionSites region={region} />
              <Failure of={deletion} />
              <Button
                variant="danger"
                icon="trash-can-outline"
                label="Delete region"
                busy={deletion.isPending}
                onPress={remove}
              />
            </>
          )}
        </Loaded>
      ) : (
        <RegionForm />
      )}
      {dialog}
    </Screen>
  );
}
