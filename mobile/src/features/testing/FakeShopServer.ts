import {
  basketLineSchema,
  calculateOrderTotals,
  encodeMoneyFields,
  encodeOrder,
  HTTP_STATUS_BY_ERROR_CODE,
  MAX_BASKET_LINE_COUNT,
  mergeBasketLines,
  orderRequestSchema,
  type Basket,
  type BasketLine,
  type ErrorCode,
  type Order,
  type User,
} from '@voltagora/domain';
import {buildPage} from '../../catalogue/testing/fixtures';

export interface FakeRequest {
  /** Such as `PUT /basket/lines/p1`. */
  route: string;
  headers: Record<string, unknown>;
  query: Record<string, string>;
  body: Record<string, unknown>;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
}

export function createErrorResponse(code: ErrorCode, details?: unknown) {
  return {
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    data: {error: {code, message: code, details}},
  };
}

class FakeAccount {
  user: User;
  readonly ordersByKey = new Map<unknown, Order>();
  private readonly lines = new Map<string, Basket['lines'][number]>();
  private readonly mergeKeys = new Set<unknown>();
  private revision = 0;

  constructor(id: string) {
    this.user = {
      id,
      email: `${id}@example.com`,
      name: id,
      phone: '6900000000',
      addresses: [],
      invoiceDetails: null,
      autoSignIn: true,
    };
  }

  getQuantities() {
    return Object.fromEntries(
      [...this.lines].map(([productId, {qty}]) => [productId, qty]),
    );
  }

  writeLines(lines: BasketLine[], removedIds: string[] = []) {
    const updatedAt = new Date(++this.revision).toISOString();
    lines.forEach(line => this.lines.set(line.productId, {...line, updatedAt}));
    removedIds.forEach(productId => this.lines.delete(productId));
  }

  handleBasketRequest({route, headers, body}: FakeRequest) {
    const productId = route.split('/').at(-1)!;
    const key = headers['Idempotency-Key'];
    if (route.startsWith('DELETE')) {
      this.writeLines([], [productId]);
    } else if (
      route.startsWith('PUT') &&
      (!body.existingOnly || this.lines.has(productId))
    ) {
      this.writeLines([basketLineSchema.parse({...body, productId})]);
    } else if (route.startsWith('POST') && !this.mergeKeys.has(key)) {
      const addedLines = basketLineSchema.array().parse(body.lines);
      const mergedLines = mergeBasketLines(
        [...this.lines.values()],
        addedLines,
      );
      if (mergedLines.length > MAX_BASKET_LINE_COUNT) {
        return createErrorResponse('basket_limit_reached');
      }
      this.mergeKeys.add(key);
      this.writeLines(
        mergedLines.filter(line =>
          addedLines.some(added => added.productId === line.productId),
        ),
      );
    }
    const updatedAt = new Date(this.revision).toISOString();
    const lines = [...this.lines.values()].map(encodeMoneyFields);
    return {status: 200, data: {lines, updatedAt, syncedToAccount: true}};
  }

  createOrder({headers, body}: FakeRequest) {
    const key = headers['Idempotency-Key'];
    if (!this.ordersByKey.has(key)) {
      const request = orderRequestSchema.parse(body);
      this.writeLines(
        [],
        request.lines.map(line => line.productId),
      );
      const createdAt = new Date(this.revision).toISOString();
      this.ordersByKey.set(key, {
        ...request,
        ...calculateOrderTotals(request.lines),
        id: `${this.user.id}-${this.revision}`,
        number: `VG-${this.revision}`,
        userId: this.user.id,
        createdAt,
        lines: request.lines.map(line => ({...line, name: line.productId})),
        recipient: request.recipient!,
        status: 'placed',
        statusHistory: [{status: 'placed', at: createdAt}],
        trackingNumber: null,
        trackingUrl: null,
        courierName: null,
      });
    }
    return {status: 200, data: encodeOrder(this.ordersByKey.get(key)!)};
  }

  listOrders({query: {idempotencyKey}}: FakeRequest) {
    const orders = [...this.ordersByKey]
      .filter(([key]) => !idempotencyKey || key === idempotencyKey)
      .map(([, order]) => encodeOrder(order));
    return {status: 200, data: {orders: orders.reverse(), nextCursor: null}};
  }
}

/** An in-memory model of the customer routes. Any password signs in as the e-mail's local part. */
export class FakeShopServer {
  /** The requests that arrived, oldest first. */
  readonly requests: FakeRequest[] = [];
  readonly userIdsByAccessToken = new Map<string, string>();
  readonly userIdsByRefreshToken = new Map<unknown, string>();
  private readonly accounts = new Map<string, FakeAccount>();

  getAccount(userId: string) {
    if (!this.accounts.has(userId)) {
      this.accounts.set(userId, new FakeAccount(userId));
    }
    return this.accounts.get(userId)!;
  }

  countRequests(pattern: RegExp) {
    return this.requests.filter(({route}) => pattern.test(route)).length;
  }

  endSessions() {
    this.userIdsByAccessToken.clear();
    this.userIdsByRefreshToken.clear();
  }

  handleRequest(request: FakeRequest): FakeResponse {
    this.requests.push(request);
    const {route, body} = request;
    const sessionUserId = this.userIdsByRefreshToken.get(body.refreshToken);
    this.userIdsByRefreshToken.delete(body.refreshToken);
    switch (route) {
      case 'GET /catalogue':
        return {status: 200, data: buildPage()};
      case 'POST /auth/login':
        return this.createSession(String(body.email).split('@')[0]!);
      case 'POST /auth/refresh':
        return sessionUserId
          ? this.createSession(sessionUserId)
          : createErrorResponse('unauthorized');
      case 'POST /auth/logout':
      case 'PUT /device':
      case 'DELETE /device':
        return {status: 204};
      case 'GET /alerts':
      case 'GET /notifications':
        return {status: 200, data: {alerts: [], notifications: []}};
      default:
        return this.handleCustomerRequest(request);
    }
  }

  private createSession(userId: string) {
    const accessToken = `access-${this.requests.length}`;
    const refreshToken = `refresh-${this.requests.length}`;
    this.userIdsByAccessToken.set(`Bearer ${accessToken}`, userId);
    this.userIdsByRefreshToken.set(refreshToken, userId);
    return {
      status: 200,
      data: {accessToken, refreshToken, user: this.getAccount(userId).user},
    };
  }

  private handleCustomerRequest(request: FakeRequest) {
    const userId = this.userIdsByAccessToken.get(
      String(request.headers.Authorization),
    );
    if (!userId) {
      return createErrorResponse('unauthorized');
    }
    const account = this.getAccount(userId);
    switch (request.route) {
      case 'GET /account':
      case 'PATCH /account':
        account.user = {...account.user, ...request.body};
        return {status: 200, data: account.user};
      case 'GET /orders':
        return account.listOrders(request);
      case 'POST /orders':
        return account.createOrder(request);
      default:
        return request.route.includes(' /basket')
          ? account.handleBasketRequest(request)
          : createErrorResponse('not_found');
    }
  }
}
