import { collection } from '@/data/api/collection';

export const sitesApi = collection('sites');
