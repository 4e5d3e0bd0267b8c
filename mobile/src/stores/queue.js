import { create } from 'zustand';

/** The member's comments and status changes that the server has not taken, oldest first. */
export const useQueue = create(() => ({ items: [] }));
