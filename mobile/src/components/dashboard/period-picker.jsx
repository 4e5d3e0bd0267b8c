import { PERIODS } from '@domain/calendar';
import { SegmentedControl } from '@/components/ui';
import { periodName } from '@/utils/kpi-words';

const OPTIONS = PERIODS.map((days) => ({ value: days, label: periodName(days) }));

export function PeriodPicker(props) {
  return <SegmentedControl label="Period" on="gradient" options={OPTIONS} {...props} />;
}
