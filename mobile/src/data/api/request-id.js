// Browsers withhold crypto.randomUUID over plain HTTP. These ids need to be unique, not secret.
import { nanoid } from 'nanoid/non-secure';

export const newRequestId = () => nanoid();
