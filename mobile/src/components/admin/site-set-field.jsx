import { useState } from 'react';
import { View } from 'react-native';
import { SitePicker } from '@/components/pickers/record-pickers';
import { Button, Chip } from '@/components/ui';

const BATCH = 30;

/** Several sites, as `{ id, name }`: a picker that adds, and chips that remove. */
export function SiteSetField({ value: sites, onChange, error }) {
  const [shown, setShown] = useState(BATCH);
  const without = ({ id }) => sites.filter((site) => site.id !== id);
  return (
    <View className="gap-1">
      <SitePicker
        label="Sites"
        placeholder="Add a site"
        hint={sites.length === 0 ? 'With none added, it takes answers from any site.' : null}
        value={null}
        onChange={(site) => onChange([site, ...without(site)])}
        error={error}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {sites.slice(0, shown).map((site) => (
          <Chip
            key={site.id}
            selected
            label={site.name}
            aria-label={`Remove ${site.name}`}
            trailingIcon="close"
            onPress={() => onChange(without(site))}
          />
        ))}
        {sites.length > shown && (
          <Button
            compact
            variant="plain"
            label={`${sites.length - shown} more`}
            onPress={() => setShown(shown + BATCH)}
          />
        )}
      </View>
    </View>
  );
}
