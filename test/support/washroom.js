import { READY_RULES } from '../../domain/ready-rules.js';
import { addRegion, addRule, addSite, addSurvey, answerAll, repeat } from './fixtures.js';

/** A new organisation whose one washroom has a cleaner, a survey and the ready rule. */
export async function createWashroom(server, ruleDetails) {
  const admin = await server.signUp();
  const cleaner = await admin.invite('staff', 'Cleo Cleaner');
  const region = await addRegion(admin);
  const site = await addSite(admin, 'Lobby', { regionId: region.id, assigneeId: cleaner.userId });
  const survey = await addSurvey(admin, { name: 'Washrooms', kind: 'csat' });
  const rule = await addRule(admin, { ...READY_RULES.washroom, ...ruleDetails });
  return {
    admin,
    cleaner,
    region,
    site,
    survey,
    rule,
    /** Posts scores of 1 and gives their ids. */
    complain: (count, details) =>
      answerAll(server, survey, repeat(1, count), { siteId: site.id, ...details }),
    tickets: () => admin.all('/tickets'),
    /** Oldest first. */
    alerts: async () => (await admin.all('/alerts')).reverse(),
  };
}
