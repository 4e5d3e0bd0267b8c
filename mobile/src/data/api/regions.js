import { collection } from '@/data/api/collection';

export const regionsApi = collection('regions');
