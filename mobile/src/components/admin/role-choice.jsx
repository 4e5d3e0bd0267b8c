import { ROLE_LABELS, ROLES } from '@domain/roles';
import { ChoiceList } from '@/components/ui';

const LOOKS = {
  admin: { icon: 'shield-account-outline', hint: 'Everything, with surveys, rules and members' },
  manager: { icon: 'chart-line', hint: 'Scores, the feed, and assigning tickets' },
  staff: { icon: 'account-wrench-outline', hint: 'The tickets that they work on' },
};

const OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value], ...LOOKS[value] }));

export function RoleChoice(props) {
  return <ChoiceList label="Role" options={OPTIONS} {...props} />;
}
