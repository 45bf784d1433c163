import type {
  DeviceHandler,
  DeviceRequest,
  DeviceServer,
} from '@sonnensoll/dev/server/inverters/deviceServer';
import {
  NOT_FOUND,
  startDeviceServer,
} from '@sonnensoll/dev/server/inverters/deviceServer';

export interface FakeInverter extends DeviceServer {
  /** Every request so far, in order of arrival. */
  requests: DeviceRequest[];
}

const matchesRoute = (route: string, request: DeviceRequest): boolean => {
  const [path, query] = route.split('?');
  return (
    path === request.path &&
    [...new URLSearchParams(query)].every(
      ([name, value]) => request.query.get(name) === value,
    )
  );
};

/**
 * Answers with fixed bodies, and with 404 to anything else. A route is a path
 * and the query parameters that must be present. The first match wins.
 */
export const serveFixedReplies =
  (bodyByRoute: Record<string, unknown>): DeviceHandler =>
  request => {
    const route = Object.keys(bodyByRoute).find(candidate =>
      matchesRoute(candidate, request),
    );
    return route === undefined ? NOT_FOUND : { body: bodyByRoute[route] };
  };

export const startFakeInverter = async (
  handleRequest: DeviceHandler,
): Promise<FakeInverter> => {
  const requests: DeviceRequest[] = [];
  const server = await startDeviceServer(request => {
    requests.push(request);
    return handleRequest(request);
  });
  return { ...server, requests };
};
