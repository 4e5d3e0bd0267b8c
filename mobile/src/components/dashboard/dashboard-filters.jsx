import { memo } from 'react';
import { View } from 'react-native';
import {
  RegionPicker,
  SIDE_BY_SIDE,
  SitePicker,
  SurveyPicker,
} from '@/components/pickers/record-pickers';
import { useHasRegions } from '@/hooks/use-regions';
import { useDashboardFilter } from '@/stores/filters';

export const DashboardFilters = memo(function DashboardFilters() {
  const { filter, change } = useDashboardFilter();
  // Offline, a region that is chosen may be the only sign of any.
  const showsRegions = useHasRegions() || filter.region !== null;
  const look = { chip: true, className: showsRegions ? 'max-w-full grow' : SIDE_BY_SIDE };
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      <SurveyPicker
        {...look}
        withArchived
        label="Survey"
        noneLabel="All surveys"
        value={filter.survey}
        onChange={(survey) => change({ survey })}
      />
      {showsRegions && (
        <RegionPicker
          {...look}
          label="Region"
          noneLabel="All regions"
          value={filter.region}
          onChange={(region) => change({ region, site: null })}
        />
      )}
      <SitePicker
        {...look}
        withArchived
        label="Site"
        noneLabel="All sites"
        regionId={filter.region?.id}
        value={filter.site}
        onChange={(site) => change({ site })}
      />
    </View>
  );
});
