import { plural } from '@domain/text';

const REMAINS = 'Comments that members typed, posts already in chat and backups remain.';

/** What `confirm` asks before erasing `count` responses. `which` says how they were chosen. */
export function eraseQuestion(count, which) {
  const [them, their] = count === 1 ? ['it', 'its'] : ['them', 'their'];
  const effect =
    `This can’t be undone. Erasing takes ${them} out of the feed, the figures and the alerts. ` +
    `Tickets made from ${them} stay, but lose ${their} words.`;
  return {
    title: which ? `Erase ${plural(count, 'response')}?` : 'Erase this response?',
    message: [which, effect, REMAINS].filter(Boolean).join('\n\n'),
    action: 'Erase for good',
    danger: true,
  };
}
