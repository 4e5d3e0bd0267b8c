import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/lists/paged-list';
import {
  Button,
  EmptyState,
  ListRow,
  Screen,
  SearchField,
  SegmentedControl,
} from '@/components/ui';
import { useDebounced } from '@/hooks/use-debounced';
import { AddButton } from './add-button';

const SHELVES = [
  { value: false, label: 'Active' },
  { value: true, label: 'Archived' },
];

/** The screen that lists sites or surveys. `rowOf` gives a record's icon and subtitle. */
export function ArchivableList({ title, path, useList, rowOf, addLabel, invitation, children }) {
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const q = useDebounced(search).trim();
  const list = useList({ q, archived });
  const records = title.toLowerCase();
  const add = () => router.push(`${path}/new`);

  function whyEmpty() {
    if (q)
      return {
        icon: 'magnify',
        title: `No ${records} match`,
        message: 'Try fewer or different words.',
      };
    if (archived) {
      return {
        icon: 'archive-outline',
        title: 'Nothing archived',
        message: `Archived ${records} are kept here, and can be restored.`,
      };
    }
    return { ...invitation, action: <Button icon="plus" label={addLabel} onPress={add} /> };
  }

  return (
    <Screen title={title} scroll={false} actions={<AddButton label="New" onPress={add} />}>
      <View className="gap-2 px-4 pb-2 pt-1">
        <SearchField label={`Search ${records}`} value={search} onChangeText={setSearch} />
        <SegmentedControl label="Show" options={SHELVES} value={archived} onChange={setArchived} />
        {children}
      </View>
      <PagedList
        list={list}
        label={title}
        empty={<EmptyState {...whyEmpty()} />}
        renderRow={(record) => (
          <ListRow
            title={record.name}
            tone={record.archived ? 'quiet' : 'accent'}
            onPress={() => router.push(`${path}/${record.id}`)}
            {...rowOf(record)}
          />
        )}
      />
    </Screen>
  );
}
