import { create } from 'zustand';

/** The organisation's present day. What words a time as "Today" calls this to render at midnight. */
export const useToday = create(() => null);
