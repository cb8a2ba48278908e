import { z } from 'zod';

const MAX_MESSAGE_LENGTH = 500;

export const messageTextSchema = z
  .string()
  .trim()
  .min(1, 'Write a message first')
  .max(MAX_MESSAGE_LENGTH, `Use ${MAX_MESSAGE_LENGTH} characters or fewer`);
