import { ROLE_LABELS } from '@domain/roles';
import { Card, CopyBox, Loaded, Notice, SectionTitle } from '@/components/ui';
import { QrCode } from '@/components/ui/qr-code';
import { usePublicAddress } from '@/hooks/use-public-address';
import { useScopeWords } from '@/hooks/use-scope';
import { AddressWarning } from './address-warning';
import { OneTimeCode } from './one-time-code';

function InviteLink({ address, code }) {
  const link = `${address}/app/join?code=${code}`;
  return (
    <>
      <Card className="gap-3">
        <AddressWarning address={link} />
        <QrCode label="QR code of the invite" value={link} />
        <CopyBox name="invite link" text={link} />
      </Card>
      <SectionTitle>Server address, for the phone app</SectionTitle>
      <Card>
        <CopyBox name="address" text={address} />
      </Card>
    </>
  );
}

/** A new invite in each form in which it can be passed on. */
export function InviteShare({ invite }) {
  const publicAddress = usePublicAddress();
  const sites = useScopeWords(invite.scope);
  return (
    <>
      <Notice tone="quiet">Pass this on now. It can’t be shown again.</Notice>
      <SectionTitle>
        {`${ROLE_LABELS[invite.role]} invite code${sites ? ` for ${sites}` : ''}`}
      </SectionTitle>
      <Card>
        <OneTimeCode name="invite code" enteredUnder="Join with an invite code" {...invite} />
      </Card>
      <SectionTitle>Or a link, which fills the code in</SectionTitle>
      <Loaded query={publicAddress} rows={1}>
        {(address) => <InviteLink address={address} code={invite.code} />}
      </Loaded>
    </>
  );
}
