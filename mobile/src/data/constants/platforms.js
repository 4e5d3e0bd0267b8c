export const PLATFORM_ICONS = { chatA: 'forum-outline', chatB: 'matrix' };
