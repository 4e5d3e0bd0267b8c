import { Notice } from '@/components/ui';
import { reachOf } from '@/data/api/server-address';

const WARNINGS = {
  device: 'Other phones can’t open this: its address works only on the server’s own computer.',
  network: 'Only phones on the same network as the server can open this.',
};
const REMEDY = 'Whoever runs the server can set PUBLIC_URL to an address that everyone reaches.';

/** Shows nothing for a link that anyone can open. */
export function AddressWarning({ address }) {
  const warning = WARNINGS[reachOf(address)];
  return warning && <Notice tone="caution">{`${warning} ${REMEDY}`}</Notice>;
}
