export const AT = '2025-05-31T15:30:00.000Z';

export const anOrganisation = (details) => ({
  id: 'o_1',
  name: 'Harbour Hotel',
  timeZone: 'Asia/Tokyo',
  utcOffset: 540,
  erasures: 0,
  ...details,
});

export const aResponse = ({ answers = { 'Was it clean?': 'Not very' }, ...details } = {}) => ({
  id: 'r_1',
  seq: 1,
  surveyId: 'v_1',
  surveyName: 'Guest stay',
  kind: 'nps',
  siteId: 's_1',
  siteName: 'Lobby',
  score: 3,
  comment: 'No soap',
  answers,
  questions: Object.keys(answers),
  answeredAt: AT,
  receivedAt: AT,
  ticketId: null,
  ...details,
});

export const aTicket = (details) => ({
  id: 't_1',
  number: 1,
  version: 1,
  title: 'Refill the soap',
  description: '',
  priority: 'high',
  status: 'open',
  assigneeId: 'u_staff',
  assigneeName: 'Sam Staff',
  siteId: null,
  siteName: null,
  regionId: null,
  responseId: null,
  responseCount: 0,
  overdue: false,
  resolvedAt: null,
  createdAt: AT,
  updatedAt: AT,
  ...details,
});

export const anEvent = (details) => ({
  id: 'e_1',
  seq: 1,
  ticketId: 't_1',
  kind: 'comment',
  text: 'On my way',
  source: 'app',
  authorId: 'u_other',
  authorName: 'Mona Manager',
  requestId: null,
  at: AT,
  ...details,
});

export const anAlert = (details) => ({
  id: 'a_1',
  seq: 1,
  type: 'single_score_below',
  message: 'NPS score 3/10 at Lobby',
  responseId: 'r_1',
  ticketId: null,
  read: false,
  firedAt: AT,
  ...details,
});
