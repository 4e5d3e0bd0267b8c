import { Button } from '@/components/ui';

/** The header action of an admin list. */
export function AddButton(props) {
  return <Button compact icon="plus" className="mr-2" {...props} />;
}
