import { z } from 'zod';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  activeQualityId: z.string().nullable().default(null),
});
export type User = z.infer<typeof userSchema>;

export const signInRequestSchema = z.object({
  idToken: z.string().min(1).max(8192),
  nonce: z.string().max(256).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `GET /config`: what the app must know of its server before anyone signs in. */
export const serverInfoSchema = z.object({
  signIn: z.enum(['google', 'stand-in']),
  ai: z.enum(['gemini', 'stand-in']),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
