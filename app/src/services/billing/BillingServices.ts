export type BillingServices = Record<never, never>;
