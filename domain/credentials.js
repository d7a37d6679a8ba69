import { z } from 'zod';
import * as field from './fields';

export const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(256, 'Use 256 characters or fewer.');

export const currentPassword = z.string().min(1, 'Enter your password.');

export const signInSchema = z.object({ email: field.emailAddress, password: currentPassword });

export const signUpSchema = z.object({
  name: field.personName,
  email: field.emailAddress,
  password: newPassword,
});

export const passwordResetSchema = z.object({ email: field.emailAddress });
