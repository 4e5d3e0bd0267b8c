import { memo } from 'react';
import { View } from 'react-native';
import { PlaceFilters, useOffersRegions } from '@/components/lists/place-filters';
import { SIDE_BY_SIDE, SurveyPicker } from '@/components/pickers/record-pickers';
import { useDashboardFilter } from '@/stores/filters';
import { useMember } from '@/stores/session';
import { nameAll } from '@/utils/site-words';

export const DashboardFilters = memo(function DashboardFilters() {
  const { filter, change } = useDashboardFilter();
  const member = useMember();
  const look = {
    chip: true,
    className: useOffersRegions(filter) ? 'max-w-full grow' : SIDE_BY_SIDE,
  };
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
      <PlaceFilters
        {...look}
        filter={filter}
        onChange={change}
        nameNone={(place) => nameAll(place, member)}
      />
    </View>
  );
});
