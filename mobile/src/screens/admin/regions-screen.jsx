import { router } from 'expo-router';
import { useState } from 'react';
import { plural } from '@domain/text';
import { AddButton } from '@/components/admin/add-button';
import { PagedList } from '@/components/lists/paged-list';
import { Button, EmptyState, ListRow, Screen, SearchField } from '@/components/ui';
import { useDebounced } from '@/hooks/use-debounced';
import { useRegions } from '@/hooks/use-regions';

const add = () => router.push('/settings/regions/new');

const NO_MATCH = {
  icon: 'magnify',
  title: 'No regions match',
  message: 'Try fewer or different words.',
};
const NONE_YET = {
  icon: 'map-outline',
  title: 'No regions yet',
  message:
    'A region is a group of sites. You can give it to a manager, compare it with others, and give it rules of its own.',
  action: <Button icon="plus" label="Add region" onPress={add} />,
};

export default function RegionsScreen() {
  const [search, setSearch] = useState('');
  const q = useDebounced(search).trim();
  const regions = useRegions({ q });
  return (
    <Screen title="Regions" scroll={false} actions={<AddButton label="New" onPress={add} />}>
      <SearchField
        label="Search regions"
        value={search}
        onChangeText={setSearch}
        className="px-4 pb-2 pt-1"
      />
      <PagedList
        list={regions}
        label="Regions"
        empty={<EmptyState {...(q ? NO_MATCH : NONE_YET)} />}
        renderRow={({ id, name, siteCount }) => (
          <ListRow
            icon="map-outline"
            title={name}
            subtitle={plural(siteCount, 'site')}
            onPress={() => router.push(`/settings/regions/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
