import { intakeInput } from '../../domain/inputs/intake.js';
import { receipt } from './replies.js';

export function intakeRoutes({ intake, limits }) {
  return [
    {
      route: 'POST /intake',
      summary: 'Submit a survey response, as JSON or as an HTML form',
      access: 'public',
      body: intakeInput,
      reply: { 201: receipt, 200: receipt },
      handler: async ({ body, ip, reply }) => {
        const orgId = await intake.organisationOfKey(body.intakeKey);
        await limits.intakePost(ip, body.intakeKey);
        const { id, repeated } = await intake.submit(orgId, body);
        if (repeated) reply.code(200);
        return { id };
      },
    },
  ];
}
