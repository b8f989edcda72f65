import { z } from 'zod';

export interface AppConfig {
  apiUrl: string;
  supportEmail: string;
}

const productionConfigSchema = z.object({
  apiUrl: z.url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https address' }),
  supportEmail: z.email({ error: 'EXPO_PUBLIC_SUPPORT_EMAIL must be an e-mail address' }),
});

/** Expo inlines both variables when it builds the bundle. */
export function readProductionConfig(): AppConfig {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  const supportEmail: unknown = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
  return productionConfigSchema.parse({ apiUrl, supportEmail });
}
