import { create } from 'zustand';

/** The comments, status changes and read alerts that the server has not taken, oldest first. */
export const useQueue = create(() => ({ items: [] }));
