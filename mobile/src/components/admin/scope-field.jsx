import { View } from 'react-native';
import { preprocess } from 'zod';
import { RegionPicker } from '@/components/pickers/record-pickers';
import { ChoiceList, Field } from '@/components/ui';
import { useHasRegions } from '@/hooks/use-regions';
import { SCOPE_CHOICES } from '@/utils/scope-words';
import { RecordSetField } from './record-set-field';
import { SiteSetField } from './site-set-field';

const idsOf = (records) => records.map(({ id }) => id);

/** Makes an input's schema take a form whose `scope` comes from a ScopeField. */
export const withNamedScope = (schema) =>
  preprocess(
    ({ scope, ...values }) => ({
      ...values,
      scope: scope && { regionIds: idsOf(scope.regions), siteIds: idsOf(scope.sites) },
    }),
    schema.refine(({ scope }) => !scope || scope.regionIds.length + scope.siteIds.length > 0, {
      path: ['scope'],
      error: 'Add at least one',
    }),
  );

/** The scope of a manager or of staff: null, or `{ regions, sites }` with each as `{ id, name }`. */
export function ScopeField({ forRole, value, onChange, error }) {
  const hasRegions = useHasRegions();
  const choices = SCOPE_CHOICES[forRole];
  return (
    <Field error={error}>
      <View className="gap-3">
        <ChoiceList
          label="Their sites"
          options={[
            { ...choices.without, value: false },
            { ...choices.with, value: true },
          ]}
          value={value !== null}
          onChange={(isScoped) => onChange(isScoped ? (value ?? { regions: [], sites: [] }) : null)}
        />
        {value && (hasRegions || value.regions.length > 0) && (
          <RecordSetField
            picker={RegionPicker}
            label="Regions"
            placeholder="Add a region"
            value={value.regions}
            onChange={(regions) => onChange({ ...value, regions })}
          />
        )}
        {value && (
          <SiteSetField
            hint={null}
            value={value.sites}
            onChange={(sites) => onChange({ ...value, sites })}
          />
        )}
      </View>
    </Field>
  );
}
