import {z} from 'zod';
import {
  createDigitsSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  phoneSchema,
} from './fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const MAX_ADDRESS_COUNT = 20;
export const POSTCODE_LENGTH = 5;
export const TAX_ID_LENGTH = 9;
export const RESET_CODE_LENGTH = 8;

export const addressSchema = z.object({
  street: createTextSchema(120),
  number: createTextSchema(20),
  city: createTextSchema(100),
  postcode: createDigitsSchema(POSTCODE_LENGTH),
  region: createTextSchema(100),
});
export type Address = z.output<typeof addressSchema>;

export function formatAddress({
  street,
  number,
  city,
  postcode,
}: Address): string {
  return `${street} ${number}, ${city} ${postcode.slice(0, 3)} ${postcode.slice(3)}`;
}

export const invoiceDetailsSchema = z.object({
  companyName: createTextSchema(200),
  taxId: createDigitsSchema(TAX_ID_LENGTH),
  taxOffice: createTextSchema(100),
  activity: createTextSchema(200),
});
export type InvoiceDetails = z.output<typeof invoiceDetailsSchema>;

export const contactSchema = z.object({
  name: createTextSchema(120),
  phone: phoneSchema,
});
export type Contact = z.output<typeof contactSchema>;

/** Response of `GET /account` and `PATCH /account`. */
export const userSchema = contactSchema.extend({
  id: idSchema,
  email: emailSchema,
  addresses: z.array(addressSchema).max(MAX_ADDRESS_COUNT),
  invoiceDetails: invoiceDetailsSchema.nullable(),
  autoSignIn: z.boolean(),
});
export type User = z.output<typeof userSchema>;

/** Body of `PATCH /account`. */
export const accountUpdateSchema = userSchema
  .omit({id: true, email: true})
  .partial();
export type AccountUpdate = z.output<typeof accountUpdateSchema>;

const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type LoginRequest = z.output<typeof loginRequestSchema>;

export const registerRequestSchema = contactSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});
export type RegisterRequest = z.output<typeof registerRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: createTextSchema(500),
});

export const resetRequestSchema = z.object({email: emailSchema});
export type ResetRequest = z.output<typeof resetRequestSchema>;

export const resetConfirmationSchema = resetRequestSchema.extend({
  code: createDigitsSchema(RESET_CODE_LENGTH),
  password: newPasswordSchema,
});
export type ResetConfirmation = z.output<typeof resetConfirmationSchema>;

/** Body of `POST /account/password`, which ends the account's other sessions. */
export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

/** Body of `DELETE /account`. */
export const accountDeletionSchema = z.object({
  password: currentPasswordSchema,
});
export type AccountDeletion = z.output<typeof accountDeletionSchema>;

/** Response of register, login and refresh. */
export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.output<typeof sessionSchema>;
