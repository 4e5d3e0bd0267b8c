import { PRIORITY_OPTIONS } from '@/components/tickets/ticket-badges';
import { Field, FormControl, SegmentedControl } from '@/components/ui';

/** The enclosing form's `priority`. */
export function PriorityField() {
  return (
    <Field label="Priority">
      <FormControl
        name="priority"
        as={SegmentedControl}
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
    </Field>
  );
}
