export const ticketLink = (id) => ({ pathname: '/ticket/[id]', params: { id } });

export const responseLink = (id) => ({ pathname: '/response/[id]', params: { id } });

/** An alert opens its ticket, else its response, else the trend of the KPI that fell. */
export function alertLink({ ticketId, responseId, kind, surveyId, surveyName, siteId, siteName }) {
  if (ticketId) return ticketLink(ticketId);
  if (responseId) return responseLink(responseId);
  const site = siteId && { siteId, siteName };
  return { pathname: '/trend', params: { kind, surveyId, surveyName, ...site } };
}
