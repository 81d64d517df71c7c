import {createTextField} from '@roostline/core/records/fields';
import axios, {type AxiosError, type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {z} from 'zod';
import {type Environment, parseEnvironment} from '../settings';
import {PartnerUnavailableError, type PartnerUpdate, type Retailer} from './retailer';

/** Below the phone's 15 s request timeout, so that `POST /orders` answers first. */
export const MAX_PARTNER_TIMEOUT_MS = 12_000;
const MAX_REPLY_BYTES = 1024 * 1024;
const MAX_REASON_LENGTH = 300;
/** These client errors do not prove that the order was refused. */
const INCONCLUSIVE_STATUSES = [408, 409, 425, 429];

const secureUrlSchema = z
  .url()
  .max(2000)
  .regex(
    /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i,
    'expected an https:// URL',
  );

const settingsSchema = z.object({
  PARTNER_NAME: z.string().max(60),
  PARTNER_URL: secureUrlSchema,
  PARTNER_API_KEY: z.string(),
  PARTNER_TIMEOUT_MS: z.coerce.number().int().min(100).max(MAX_PARTNER_TIMEOUT_MS).default(10_000),
});

const reasonSchema = z
  .string()
  .transform(text => text.slice(0, MAX_REASON_LENGTH))
  .pipe(createTextField(MAX_REASON_LENGTH).min(1));

/**
 * An invalid optional field is dropped, since the rest of the reply still says where the order is.
 */
function makeLenient(schema: z.ZodType<string>): z.ZodType<string | undefined> {
  return schema.optional().catch(undefined);
}

const orderReplySchema = z.object({
  orderId: createTextField(100).min(1),
  reference: z.string(),
  status: z.enum(['submitted', 'confirmed', 'shipped', 'delivered', 'cancelled', 'failed']),
  reason: makeLenient(reasonSchema),
  checkoutUrl: makeLenient(secureUrlSchema),
  trackingNumber: makeLenient(createTextField(100).min(1)),
  trackingUrl: makeLenient(secureUrlSchema),
});
const refusalReplySchema = z.object({reason: reasonSchema});
/** Distinguishes the partner's own 404 from that of a proxy or a wrong URL. */
const notFoundReplySchema = z.object({error: z.literal('order_not_found')});

function parseOrderReply({status, data}: AxiosResponse, orderId: string): PartnerUpdate {
  if (status < 200 || status >= 300) {
    throw new PartnerUnavailableError(`status_${status}`);
  }
  const reply = orderReplySchema.safeParse(data).data;
  if (reply?.reference !== orderId) {
    throw new PartnerUnavailableError('malformed_reply');
  }
  const {orderId: partnerOrderId, reason: failureReason, reference, ...otherFields} = reply;
  return {partnerOrderId, failureReason, ...otherFields};
}

function isRefusal({status}: AxiosResponse): boolean {
  return status >= 400 && status < 500 && !INCONCLUSIVE_STATUSES.includes(status);
}

/**
 * Implements the contract in docs/partner.md. Returns undefined if no PARTNER_* setting is present.
 */
export function createHttpRetailer(environment: Environment): Retailer | undefined {
  if (!Object.keys(settingsSchema.shape).some(name => environment[name]?.trim())) {
    return undefined;
  }
  const settings = parseEnvironment(settingsSchema, environment);
  const client = axios.create({
    baseURL: settings.PARTNER_URL,
    headers: {Authorization: `Bearer ${settings.PARTNER_API_KEY}`},
    validateStatus: null,
    maxRedirects: 0,
    maxContentLength: MAX_REPLY_BYTES,
    proxy: false,
  });

  function sendRequest(request: AxiosRequestConfig): Promise<AxiosResponse> {
    // Unlike axios's `timeout`, a signal also ends a reply that arrives slowly.
    const signal = AbortSignal.timeout(settings.PARTNER_TIMEOUT_MS);
    return client.request({...request, signal}).catch((error: AxiosError) => {
      throw new PartnerUnavailableError(signal.aborted ? 'timeout' : String(error.code));
    });
  }

  return {
    name: settings.PARTNER_NAME,
    async placeOrder({id, items, currency, shipTo}) {
      const response = await sendRequest({
        method: 'POST',
        url: '/orders',
        headers: {'Idempotency-Key': id},
        data: {
          reference: id,
          items: items.map(({sku, name, qty, price}) => ({sku, name, qty, price})),
          currency,
          shipTo,
        },
      });
      if (!isRefusal(response)) {
        return parseOrderReply(response, id);
      }
      return {
        status: 'failed',
        failureReason:
          refusalReplySchema.safeParse(response.data).data?.reason ??
          `${settings.PARTNER_NAME} could not take the order (error ${response.status}). Try again later.`,
      };
    },
    async findOrder(orderId) {
      const response = await sendRequest({method: 'GET', url: `/orders/${orderId}`});
      const isUnknown =
        response.status === 404 && notFoundReplySchema.safeParse(response.data).success;
      return isUnknown ? undefined : parseOrderReply(response, orderId);
    },
  };
}
