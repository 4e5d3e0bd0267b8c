import * as z from 'zod';
import { text } from '../http/replies.js';

export const receipt = z.strictObject({ id: text });
