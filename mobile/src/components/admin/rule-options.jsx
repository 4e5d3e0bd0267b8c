import { ANY } from '@domain/alert-rules';
import { PriorityField } from '@/components/tickets/priority-field';
import { CardGroup, FormControl, SwitchRow } from '@/components/ui';

const Option = (props) => <FormControl as={SwitchRow} {...props} />;

/** The switches of a score or KPI rule. Those about its ticket show only once it opens one. */
export function RuleOptions({ draft: { type, siteId, autoTicket } }) {
  return (
    <>
      <CardGroup>
        {type === 'kpi_below' && siteId === ANY && (
          <Option
            name="perSite"
            label="Judge each site alone"
            hint="Good sites cannot hide a bad one"
          />
        )}
        <Option name="autoTicket" label="Open a ticket" hint="As well as the alert" />
        {autoTicket && (
          <Option
            name="groupTickets"
            label="One ticket for one problem"
            hint="More from the same survey and site join it"
          />
        )}
        {autoTicket && (
          <Option
            name="assign"
            label="Give it to the site’s person"
            hint="Choose each site’s person under Sites"
          />
        )}
      </CardGroup>
      {autoTicket && <PriorityField />}
    </>
  );
}
