import { SitePicker } from '@/components/pickers/record-pickers';
import { RecordSetField } from './record-set-field';

export function SiteSetField(props) {
  return (
    <RecordSetField
      picker={SitePicker}
      label="Sites"
      placeholder="Add a site"
      hint={props.value.length === 0 ? 'With none added, it takes answers from any site.' : null}
      {...props}
    />
  );
}
