import {
  type Image,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  type UploadPurpose,
  buildRoutePath,
  errorResponseSchema,
  routes,
} from '@toile/contract';

import { RequestError } from './request-error';
import type { DeviceServices } from '../services/device-services';

export type ApiInput<Name extends RouteName> = RouteInput<(typeof routes)[Name]>;
export type ApiResponse<Name extends RouteName> = RouteResponse<(typeof routes)[Name]>;

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

interface RawResponse {
  status: number;
  body: string;
}

function parseResponse<Result>({ status, body }: RawResponse): Result {
  try {
    const json = body === '' ? undefined : JSON.parse(body);
    if (status < 400) return json;
    const { error } = errorResponseSchema.parse(json);
    throw new RequestError(error.code, error.message);
  } catch (error) {
    if (error instanceof RequestError) throw error;
    // A proxy or a captive portal answered instead of the API.
    throw new RequestError('service_unavailable', `Unrecognized response with status ${status}`);
  }
}

/** A typed client for the route table, bound to one session token for its lifetime. */
export class ApiClient {
  readonly authorizationHeaders: Record<string, string>;

  constructor(
    private readonly services: Pick<DeviceServices, 'apiUrl' | 'photos'>,
    token: string | null,
    private readonly onUnauthenticated: () => void,
  ) {
    this.authorizationHeaders = token ? { authorization: `Bearer ${token}` } : {};
  }

  /** Rejects with a `RequestError`. */
  request<Name extends RouteName>(
    routeName: Name,
    input: ApiInput<Name>,
    idempotencyKey?: string,
  ): Promise<ApiResponse<Name>> {
    const route: Route = routes[routeName];
    const { body } = input as { body?: unknown };
    return this.sendWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
      const response = await fetch(this.services.apiUrl + buildRoutePath(route, input), {
        method: route.method,
        headers: {
          ...this.authorizationHeaders,
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        },
        body: JSON.stringify(body),
        signal,
      });
      return { status: response.status, body: await response.text() };
    });
  }

  async uploadPhoto(
    photoUri: string,
    purpose: UploadPurpose,
    onProgress: (fraction: number) => void,
  ): Promise<Image> {
    const { apiUrl, photos } = this.services;
    const fileUri = await photos.compressPhoto(photoUri).catch((error: unknown) => {
      throw new RequestError('unsupported_image', `compressPhoto failed: ${error}`);
    });
    const url = apiUrl + buildRoutePath(routes.uploadImage, { query: { purpose } });
    return this.sendWithTimeout(UPLOAD_TIMEOUT_MS, (signal) =>
      photos.uploadFile({ url, fileUri, headers: this.authorizationHeaders, signal, onProgress }),
    );
  }

  private async sendWithTimeout<Result>(
    timeoutMs: number,
    sendRequest: (signal: AbortSignal) => Promise<RawResponse>,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const response = await sendRequest(controller.signal)
      .catch((error: unknown) => {
        // An abort surfaces under several error types, so the signal is the reliable test.
        throw controller.signal.aborted
          ? new RequestError('timeout', `No response within ${timeoutMs} ms`)
          : new RequestError('network_error', String(error));
      })
      .finally(() => clearTimeout(timer));

    if (response.status === 401) this.onUnauthenticated();
    return parseResponse(response);
  }
}
