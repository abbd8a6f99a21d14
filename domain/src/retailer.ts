import {z} from 'zod';
import {createTextSchema, emailSchema, httpUrlSchema} from './fields';

const versionSchema = z
  .string()
  .regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'must be MAJOR.MINOR.PATCH');

/** Response of `GET /retailer`. A section is null until the retailer has set it. */
export const retailerSchema = z.object({
  contact: z
    .object({
      phone: createTextSchema(30),
      email: emailSchema,
      hours: createTextSchema(200, 0),
      socialLinks: z
        .array(z.object({name: createTextSchema(40), url: httpUrlSchema}))
        .max(6),
    })
    .nullable(),
  seller: z
    .object({
      legalName: createTextSchema(200),
      address: createTextSchema(300),
      taxId: createTextSchema(20),
      taxOffice: createTextSchema(100),
    })
    .nullable(),
  vatRatePercent: z.number().min(0).max(100),
  /** Plain text. Blank lines separate paragraphs; a line that starts with `# ` is a heading. */
  terms: createTextSchema(100_000).nullable(),
  appVersions: z
    .object({
      latest: versionSchema,
      minimum: versionSchema,
      androidStoreUrl: httpUrlSchema,
      iosStoreUrl: httpUrlSchema,
    })
    .nullable(),
});
export type Retailer = z.output<typeof retailerSchema>;
