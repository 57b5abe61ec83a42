import * as z from 'zod/mini';

export const AIRWALLEX_ENVIRONMENTS = ['demo', 'sandbox', 'prod'] as const;

/** What the app needs to know about its server's outside services. Nothing here is secret. */
export const appConfig = z.object({
  firebase: z.object({
    apiKey: z.string(),
    projectId: z.string(),
    /** Set only in the sandbox. Like the modules below, it is relative to the server. */
    emulatorUrl: z.optional(z.string()),
  }),
  airwallexEnvironment: z.enum(AIRWALLEX_ENVIRONMENTS),
  /** Modules that replace the card SDK and offer a simulated camera. Production names none. */
  modules: z.object({ cardForm: z.optional(z.string()), camera: z.optional(z.string()) }),
});
export type AppConfig = z.infer<typeof appConfig>;
