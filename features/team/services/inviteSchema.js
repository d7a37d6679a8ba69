import { z } from 'zod';
import { emailAddress } from '../../../domain/fields';

// Phone keyboards add a space after a full stop, and a pasted address may come as `Name <address>`.
const cleanAddress = (text) => (text.match(/^[^<]*<([^<>]+)>\s*$/)?.[1] ?? text).replace(/\s/g, '');

export const inviteSchema = z.object({
  email: z.string().transform(cleanAddress).pipe(emailAddress),
});
