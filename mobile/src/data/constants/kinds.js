/** How each kind of survey is introduced. Its scale and arithmetic are in `domain/kpi.js`. */
export const KIND_LOOKS = {
  nps: {
    name: 'Net Promoter Score',
    asks: 'Would customers recommend us?',
    icon: 'bullhorn-outline',
    unit: '',
  },
  csat: {
    name: 'Customer satisfaction',
    asks: 'How satisfied are customers?',
    icon: 'emoticon-happy-outline',
    unit: '%',
  },
  enps: {
    name: 'Employee Net Promoter Score',
    asks: 'Would staff recommend working here?',
    icon: 'account-heart-outline',
    unit: '',
  },
};
