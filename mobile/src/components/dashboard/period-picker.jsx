import { PERIODS } from '@domain/calendar';
import { SegmentedControl } from '@/components/ui';

const OPTIONS = PERIODS.map((days) => ({ value: days, label: `${days} days` }));

export function PeriodPicker(props) {
  return <SegmentedControl label="Period" on="gradient" options={OPTIONS} {...props} />;
}
