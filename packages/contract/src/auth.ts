import { z } from 'zod';

const userSchema = z.object({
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

/** A reply carries a fresh session token in this header when the one it was sent is a day old. */
export const RENEWED_TOKEN_HEADER = 'x-session-token';

/** The ID token that stand-in sign-in takes for its fixed user. `stand-in:<name>` is another user. */
export const STAND_IN_TOKEN = 'stand-in';

/** `GET /config`: what the app must know of its server before anyone signs in. */
export const serverInfoSchema = z.object({
  signIn: z.enum(['google', 'stand-in']),
  ai: z.enum(['gemini', 'stand-in']),
  /** Present when `signIn` is `google`. A platform without a client id cannot sign in. */
  google: z
    .object({
      clientIds: z.object({ web: z.string().optional(), ios: z.string().optional(), android: z.string().optional() }),
      authorizationEndpoint: z.string(),
      tokenEndpoint: z.string(),
    })
    .optional(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
