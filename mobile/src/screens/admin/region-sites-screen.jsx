import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { regionSitesInput } from '@domain/inputs/sites';
import { PagedList } from '@/components/lists/paged-list';
import {
  Button,
  EmptyState,
  ErrorState,
  Failure,
  Field,
  Form,
  goBack,
  Icon,
  ListRow,
  Screen,
  SearchField,
  SegmentedControl,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { useDebounced } from '@/hooks/use-debounced';
import { useChangeRegionSites, useRegion } from '@/hooks/use-regions';
import { useFindAllSites, useSites } from '@/hooks/use-sites';

/** The form holds only what differs from the stored sites, so a colleague's other moves stand. */
function useTicks(regionId) {
  const form = useSchemaForm(regionSitesInput, { add: [], remove: [] });
  const [add, remove] = useWatch({ control: form.control, name: ['add', 'remove'] });

  function setTicked(sites, ticked) {
    const touched = new Set(sites.map(({ id }) => id));
    const differing = sites.filter((site) => (site.regionId === regionId) !== ticked);
    for (const name of ['add', 'remove']) {
      const kept = form.getValues(name).filter((id) => !touched.has(id));
      const more = ticked === (name === 'add') ? differing.map(({ id }) => id) : [];
      form.setValue(name, [...kept, ...more], { shouldDirty: true });
    }
  }

  return {
    form,
    setTicked,
    isTicked: (site) =>
      site.regionId === regionId ? !remove.includes(site.id) : add.includes(site.id),
    summary: `${add.length} to add, ${remove.length} to remove`,
  };
}

function SiteTick({ site, ticked, onPress }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={ticked}
      leading={
        <Icon
          name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          tone={ticked ? 'accent' : 'quiet'}
        />
      }
      title={site.name}
      subtitle={[site.regionName && `In ${site.regionName}`, site.archived && 'Archived']
        .filter(Boolean)
        .join(' · ')}
      trailing={null}
      onPress={onPress}
    />
  );
}

function SaveButton({ summary, disabled }) {
  const { errors } = useFormState();
  return (
    <View className="flex-row items-center gap-3">
      <Field hint={summary} error={(errors.add ?? errors.remove)?.message} className="flex-1" />
      <SubmitButton label="Save sites" disabled={disabled} />
    </View>
  );
}

export default function RegionSitesScreen() {
  const { id } = useLocalSearchParams();
  const region = useRegion(id);
  const [search, setSearch] = useState('');
  const [regionId, setRegionId] = useState(null);
  const filter = { regionId, archived: 'any' };
  const sites = useSites({ ...filter, q: useDebounced(search).trim() });
  const { form, isTicked, setTicked, summary } = useTicks(id);
  const finding = useFindAllSites();
  const change = useChangeRegionSites();

  const tickAll = (label, ticked) => (
    <Button
      compact
      variant="secondary"
      className="flex-1"
      label={label}
      disabled={finding.isPending}
      onPress={() =>
        finding.mutate({ ...filter, q: search }, { onSuccess: (all) => setTicked(all, ticked) })
      }
    />
  );

  if (region.error?.isRefusal) {
    return (
      <Screen title="Choose sites">
        <ErrorState error={region.error} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Choose sites"
      subtitle={region.data?.name}
      scroll={false}
      footer={
        <View className="border-t border-line px-4 py-3">
          <Form
            form={form}
            onSubmit={(values) => change.mutateAsync({ id, ...values }).then(goBack)}
          >
            <SaveButton summary={summary} disabled={finding.isPending} />
          </Form>
        </View>
      }
    >
      <View className="gap-2 px-4 pb-2 pt-1">
        <SearchField label="Search sites" value={search} onChangeText={setSearch} />
        <SegmentedControl
          label="Show"
          options={[
            { value: null, label: 'All' },
            { value: 'none', label: 'No region' },
            { value: id, label: 'This region' },
          ]}
          value={regionId}
          onChange={setRegionId}
        />
        <View className="flex-row gap-2">
          {tickAll('Tick all', true)}
          {tickAll('Untick all', false)}
        </View>
        <Failure of={finding} />
      </View>
      <PagedList
        list={sites}
        label="Sites"
        renderRow={(site) => (
          <SiteTick
            site={site}
            ticked={isTicked(site)}
            onPress={() => setTicked([site], !isTicked(site))}
          />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title="No sites here"
            message="Try other words, or show all."
          />
        }
      />
    </Screen>
  );
}
