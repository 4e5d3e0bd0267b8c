// Everything in this folder is made up: the organisation, its places, its members and every answer.
import { READY_RULES } from '../../domain/ready-rules.js';

export const ORGANISATION = 'Demo Leisure Centres (made up)';
export const PASSWORD = 'demo-password';

export const REGIONS = ['North', 'South'];

export const MEMBERS = {
  admin: { role: 'admin', name: 'Demo Admin' },
  manager: { role: 'manager', name: 'Duty Manager' },
  north: { role: 'manager', name: 'North Manager', regions: ['North'] },
  staff: { role: 'staff', name: 'Facilities Staff', regions: ['North', 'South'] },
  reception: { role: 'staff', name: 'Reception Staff' },
};

/** `liking` is how far above the average a site is. Hilltop has no person, so staff take its tickets. */
export const SITES = {
  Riverside: { region: 'North', person: 'staff', liking: 0.06 },
  Hilltop: { region: 'North', liking: 0.03 },
  'Old Town': { region: 'South', person: 'reception', liking: 0 },
  'Harbour Pool': { region: 'North', person: 'staff', liking: -0.02 },
  'Station Road': { region: 'South', person: 'staff', liking: -0.1 },
};

export const FORM_THANKS = 'Thank you. This is a demo, and its organisation is made up.';

/** `liking` gives the chance of a good score, by days before today. */
export const SURVEYS = {
  nps: {
    name: 'After your visit',
    perDay: 14,
    liking: (daysAgo) => 0.66 - daysAgo / 900,
    question: ['Main reason for your visit', ['Swimming', 'Gym', 'A class', 'Children’s lesson']],
    comments: {
      good: [
        'The instructors remember your name. It makes all the difference.',
        'Early lane swimming is never crowded.',
        'My daughter swam her first length today!',
        'Booking took ten seconds and the class started on time.',
        'New rowing machines are excellent.',
        'Good value, and the café does a proper coffee.',
        'Reception found my lost watch and rang me the same day.',
        'Step-free from the car park to the pool. Thank you.',
        'Très bon accueil, piscine impeccable.',
      ],
      neutral: [
        'Fine, but evening classes fill up within minutes.',
        'Good gym. The car park is too small at weekends.',
        'Would come more often if you opened earlier on Sundays.',
        'Music in the weights area is a bit loud.',
        'Pool is lovely, lockers are showing their age.',
      ],
      bad: [
        'Class cancelled again, and nobody told us until we arrived.',
        'Queued twenty minutes at reception with one person serving.',
        'Charged twice this month and still waiting for a call back.',
        'Two treadmills have been out of order for weeks.',
        'The teaching pool was far too cold for toddlers.',
        'Prices went up and the opening hours went down.',
      ],
    },
  },
  csat: {
    name: 'Changing room check',
    reasons: ['No soap', 'No paper', 'Wet floor', 'Cold showers'],
    perDay: 16,
    liking: (daysAgo) => (daysAgo < 12 ? 0.74 : 0.83),
    question: ['Which room?', ['Poolside', 'Gym', 'Family', 'Accessible']],
    comments: {
      good: [
        'Spotless, thank you.',
        'Showers hot and plenty of space.',
        'Clean even straight after the school session.',
        'The new baby-changing table is a big help.',
        'Hairdryers all working now.',
        'とても清潔でした。',
      ],
      neutral: [
        'Clean enough, but the floor is always wet by the door.',
        'Could do with more hooks in the cubicles.',
        'Water took a while to warm up.',
      ],
      bad: [
        'Soap dispenser empty.',
        'No paper in two of the cubicles.',
        'Shower drain blocked, ankle deep in water.',
        'Bins overflowing and a bad smell.',
        'Lock broken on the end cubicle.',
        'Only cold water in the showers.',
        'Light flickering above the basins.',
        'Hand dryer does not work.',
      ],
    },
  },
  enps: {
    name: 'Team pulse',
    perDay: 8,
    liking: (daysAgo) => (daysAgo < 20 ? 0.3 : 0.5),
    question: ['Do you have what you need for your job?', ['Yes', 'Mostly', 'No']],
    comments: {
      good: [
        'Great team, and my training was paid for.',
        'Swapping shifts is easy now.',
        'I feel listened to at the morning briefing.',
      ],
      neutral: [
        'Good people, but the staff room needs a refit.',
        'I would like a clearer path to a senior role.',
      ],
      bad: [
        'Rotas come out too late to plan childcare.',
        'We are short-handed every weekend.',
        'Too many closes followed by early opens.',
      ],
    },
  },
};

export const RULES = [
  { survey: 'csat', ...READY_RULES.washroom },
  { survey: 'enps', ...READY_RULES.morale },
  READY_RULES.complaint,
  { survey: 'nps', type: 'single_score_below', threshold: 3 },
];

/** Tickets that the manager opens. Each step is [who, a comment or a change], 20 minutes apart. */
export const TICKETS = [
  {
    hoursAgo: 150,
    site: 'Old Town',
    assignee: 'reception',
    title: 'Refund a double membership charge',
    description: 'A member was billed twice this month and has asked for a call.',
    priority: 'high',
    steps: [
      ['reception', 'Refund sent, and I have rung them to apologise.'],
      ['reception', { status: 'resolved' }],
      ['manager', { status: 'closed' }],
    ],
  },
  {
    hoursAgo: 100,
    site: 'Hilltop',
    assignee: 'staff',
    title: 'Repair two treadmills',
    description: 'Both belts slip above 10 km/h. They are taped off for now.',
    priority: 'medium',
    steps: [
      ['staff', { status: 'in_progress' }],
      ['staff', 'Belts are on order. The supplier expects them next week.'],
    ],
  },
  {
    hoursAgo: 52,
    site: 'Riverside',
    title: 'Add hooks to the family cubicles',
    description: 'Asked for several times in the changing room survey.',
    priority: 'low',
    steps: [],
  },
  {
    hoursAgo: 27,
    site: 'Station Road',
    assignee: 'staff',
    title: 'Deep clean the poolside showers',
    description: 'Scores here have been falling for a fortnight.',
    priority: 'high',
    steps: [
      ['staff', 'Done, and all four drains cleared.'],
      ['staff', { status: 'resolved' }],
    ],
  },
  {
    hoursAgo: 4,
    site: 'Harbour Pool',
    assignee: 'staff',
    title: 'Teaching pool is too cold',
    description: 'It reads 27 °C and should be 31 °C for toddler lessons.',
    priority: 'high',
    steps: [
      ['staff', { status: 'in_progress' }],
      ['staff', 'The heat exchanger pump has tripped. I reset it, but it went again.'],
      ['manager', { priority: 'urgent' }],
      ['manager', 'An engineer is on the way. Please move today’s lessons to the main pool.'],
      ['staff', 'Lessons moved, and there is a sign at reception.'],
    ],
  },
];

export const FIXES = [
  'Sorted, and I checked the other rooms while I was there.',
  'Fixed. Added it to the hourly check sheet.',
  'Done. We are low on spares, so I have ordered more.',
  'All in order now.',
];
