import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { siteListInput } from '@domain/inputs/sites';
import { plural } from '@domain/text';
import { RegionPicker } from '@/components/pickers/record-pickers';
import {
  Button,
  Card,
  EmptyState,
  Form,
  FormControl,
  FormField,
  goBack,
  Loaded,
  Screen,
  SectionTitle,
  SubmitButton,
  SwitchRow,
  Text,
  useSchemaForm,
} from '@/components/ui';
import { useHasRegions, useRegion } from '@/hooks/use-regions';
import { useAddSites } from '@/hooks/use-sites';

const SKIPS_SHOWN = 50;
const REASONS = {
  repeated: 'is on an earlier line too',
  exists: 'is there already',
  archived: 'is an archived site, which you can restore',
};

const schema = siteListInput.pick({ names: true });

function SiteListForm({ region, onSubmit }) {
  const form = useSchemaForm(schema, {
    names: '',
    regionId: region,
    moveExisting: Boolean(region),
  });
  const chosenRegion = useWatch({ control: form.control, name: 'regionId' });
  const hasRegions = useHasRegions();

  // The server gets the text as it was typed, so that its reply counts the same lines.
  const send = () => onSubmit({ ...form.getValues(), regionId: chosenRegion?.id });

  return (
    <Form form={form} onSubmit={send}>
      <FormField
        multiline
        name="names"
        label="Site names"
        placeholder={'Riverside\nOld Town\nStation Road'}
        hint="One name a line. You can paste a column from a spreadsheet."
        autoCorrect={false}
        style={{ height: 220 }}
      />
      {(hasRegions || chosenRegion) && (
        <FormControl
          name="regionId"
          as={RegionPicker}
          label="Region"
          icon="map-outline"
          noneLabel="No region"
        />
      )}
      {chosenRegion && (
        <Card padded={false}>
          <FormControl
            name="moveExisting"
            as={SwitchRow}
            label="Move existing sites too"
            hint={`A listed site that you have already goes to ${chosenRegion.name}.`}
          />
        </Card>
      )}
      <SubmitButton label="Add sites" />
    </Form>
  );
}

function Outcome({ added, moved, skipped }) {
  const others = [
    moved > 0 && `${plural(moved, 'site')} moved to the region.`,
    skipped.length > 0 && `${plural(skipped.length, 'line')} skipped.`,
  ];
  return (
    <>
      <EmptyState
        icon="check"
        tone="good"
        title={`${plural(added, 'site')} added`}
        message={others.filter(Boolean).join(' ') || 'Every name is now a site.'}
        action={<Button label="Done" onPress={goBack} />}
      />
      {skipped.length > 0 && (
        <>
          <SectionTitle>
            {skipped.length > SKIPS_SHOWN ? `The first ${SKIPS_SHOWN} skipped` : 'Skipped'}
          </SectionTitle>
          <Card className="gap-2">
            {skipped.slice(0, SKIPS_SHOWN).map(({ line, name, reason }) => (
              <Text
                key={line}
                variant="detail"
              >{`Line ${line}: “${name}” ${REASONS[reason]}`}</Text>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

export default function SiteListScreen() {
  const { regionId } = useLocalSearchParams();
  const query = useRegion(regionId);
  const adding = useAddSites();
  const formFor = (region) => <SiteListForm region={region} onSubmit={adding.mutateAsync} />;
  const form = regionId ? <Loaded query={query}>{formFor}</Loaded> : formFor(null);
  return (
    <Screen title="Add many sites">{adding.data ? <Outcome {...adding.data} /> : form}</Screen>
  );
}
