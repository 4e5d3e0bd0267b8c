import { RegionPicker, SitePicker } from '@/components/pickers/record-pickers';
import { useHasRegions } from '@/hooks/use-regions';

/** A filter sheet's region and site. Another region takes off the site, which may not be in it. */
export function PlaceFilters({ draft, onChange, ...picker }) {
  const hasRegions = useHasRegions();
  return (
    <>
      {(hasRegions || draft.region) && (
        <RegionPicker
          label="Region"
          noneLabel="Any region"
          value={draft.region}
          onChange={(region) => onChange({ region, site: null })}
          {...picker}
        />
      )}
      <SitePicker
        withArchived
        label="Site"
        noneLabel="Any site"
        regionId={draft.region?.id}
        value={draft.site}
        onChange={(site) => onChange({ site })}
        {...picker}
      />
    </>
  );
}
