import {formatPrice, type Order, type OrderStatus} from '@voltagora/domain';

export interface StatusMessage {
  title: string;
  body: string;
}

/** Returns what the push message and the e-mail say when `order` reaches `status`. */
export function describeOrderStatus(
  order: Order,
  status: OrderStatus,
): StatusMessage {
  const {number, documentType} = order;
  const total = formatPrice(order.totalCents);
  const messages: Record<OrderStatus, StatusMessage> = {
    placed: {
      title: `We have received your order ${number}`,
      body: `Thank you for your order. You will pay ${total} in cash when it arrives.`,
    },
    confirmed: {
      title: `Order ${number} is confirmed`,
      body: 'We are getting your order ready.',
    },
    packed: {
      title: `Order ${number} is packed`,
      body: 'Your parcel is waiting for the courier.',
    },
    shipped: {
      title: `Order ${number} has shipped`,
      body: `Your parcel is on its way. Please have ${total} in cash ready for the courier.`,
    },
    delivered: {
      title: `Order ${number} was delivered`,
      body: `Thank you for shopping with us. Your ${documentType} is in the app, under Orders.`,
    },
    cancelled: {
      title: `Order ${number} was cancelled`,
      body: 'There is nothing to pay.',
    },
  };
  return messages[status];
}
