export const ALERT_LOOKS = {
  single_score_below: { label: 'Low score', icon: 'emoticon-sad-outline', tone: 'bad' },
  kpi_below: { label: 'KPI fell', icon: 'trending-down', tone: 'bad' },
  unresolved_ticket_over: { label: 'Overdue ticket', icon: 'clock-alert-outline', tone: 'caution' },
};
