import { useState } from 'react';
import { Linking, View } from 'react-native';
import { AddressWarning } from '@/components/admin/address-warning';
import { SitePicker } from '@/components/pickers/record-pickers';
import { Button, Card, CopyBox, Loaded } from '@/components/ui';
import { QrCode } from '@/components/ui/qr-code';
import { usePublicAddress } from '@/hooks/use-public-address';
import { useSites } from '@/hooks/use-sites';
import { usePosterKey } from '@/hooks/use-surveys';

function LinkButton({ link, ...props }) {
  const open = () => Linking.openURL(link);
  return <Button compact variant="secondary" className="grow" onPress={open} {...props} />;
}

function Links({ survey, address }) {
  const [site, setSite] = useState(null);
  const sites = useSites({ surveyId: survey.id }).items;
  const posterKey = usePosterKey(survey).data?.key;
  const form = `${address}/f/${survey.formCode}`;
  const atSite = site ? `?site=${site.id}` : '';
  return (
    <Card className="gap-3">
      <QrCode label="QR code of the form" value={form + atSite} />
      <AddressWarning address={address} />
      {sites.length > 0 && (
        <SitePicker
          label="Form for"
          noneLabel={survey.siteIds.length > 0 ? 'Any of its sites' : 'No site'}
          surveyId={survey.id}
          value={site}
          onChange={setSite}
        />
      )}
      <CopyBox name="link" text={form + atSite} />
      <View className="-mt-1 flex-row flex-wrap gap-2">
        <LinkButton icon="printer-outline" label="Print poster" link={`${form}/poster${atSite}`} />
        <LinkButton
          icon="tablet"
          label="Open as kiosk"
          link={`${form}${atSite}${site ? '&' : '?'}kiosk=1`}
        />
        {sites.length > 1 && (
          <LinkButton
            icon="printer-outline"
            label="Print posters for all sites"
            disabled={!posterKey}
            link={`${form}/poster?all=${posterKey}`}
          />
        )}
      </View>
    </Card>
  );
}

/** The ways to put a survey's form in front of people. */
export function SurveySharing({ survey }) {
  return (
    <Loaded query={usePublicAddress()}>
      {(address) => <Links key={survey.siteIds.join()} survey={survey} address={address} />}
    </Loaded>
  );
}
