import {z} from 'zod';
import {createTextField} from '../records/fields';
import {cartItemSchema} from '../records/parts';

export const ORDER_STATUSES = [
  'draft',
  'submitted',
  'confirmed',
  'shipped',
  'delivered',
  'cancelled',
  'failed',
] as const;

export const addressSchema = z.object({
  name: createTextField(80).min(1, 'Enter the name for the parcel'),
  line1: createTextField(100).min(1, 'Enter the street and number'),
  line2: createTextField(100).default(''),
  city: createTextField(60).min(1, 'Enter the town or city'),
  region: createTextField(60).default(''),
  /** Some countries have none, so the partner decides whether it is required. */
  postalCode: createTextField(16).toUpperCase().default(''),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Use two letters, such as US')
    .transform(code => (code === 'UK' ? 'GB' : code)),
  phone: createTextField(30).default(''),
});

export const orderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** Names and prices as they were when the order was placed. */
  items: z.array(cartItemSchema.required({name: true, category: true})),
  currency: z.string(),
  total: z.number(),
  status: z.enum(ORDER_STATUSES),
  /** Oldest first. */
  history: z.array(z.object({status: z.enum(ORDER_STATUSES), at: z.string()})),
  shipTo: addressSchema,
  partnerName: z.string(),
  partnerOrderId: z.string().optional(),
  failureReason: z.string().optional(),
  checkoutUrl: z.string().optional(),
  trackingNumber: z.string().optional(),
  trackingUrl: z.string().optional(),
  createdAt: z.string(),
});

export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type Address = z.output<typeof addressSchema>;
export type Order = z.output<typeof orderSchema>;
export type OrderItem = Order['items'][number];
