import {z} from 'zod';
import {addressSchema, orderSchema} from '../orders/order';
import {idField} from '../records/fields';
import {MAX_CART_ITEMS, cartItemSchema} from '../records/parts';

/** Body of `POST /orders`. It carries no prices. A repeated `id` returns the existing order. */
export const orderRequestSchema = z.object({
  id: idField,
  items: z
    .array(cartItemSchema.pick({sku: true, qty: true}))
    .min(1, 'Add something to the cart first')
    .max(MAX_CART_ITEMS)
    .refine(
      items => new Set(items.map(item => item.sku)).size === items.length,
      'List each SKU once',
    ),
  shipTo: addressSchema,
});

/** Response of `GET /orders`, newest first. */
export const orderPageSchema = z.object({items: z.array(orderSchema), next: z.string().nullable()});

export type OrderRequest = z.output<typeof orderRequestSchema>;
