import {request as sendHttpRequest} from 'node:http';
import {listenOnLoopback} from '../../dev/server/listenOnLoopback';

/**
 * Forwards requests to `targetUrl`. Set `chooseFault` to a function of the request that returns
 * 'dropRequest', 'dropResponse', `{status, body}` to answer in place of the server, or undefined.
 */
export async function startFaultProxy(targetUrl, isOnline = () => true) {
  const proxy = {targetUrl, chooseFault: _request => undefined, requests: []};
  const server = await listenOnLoopback((request, response) => {
    const fault = isOnline() ? proxy.chooseFault(request) : 'dropRequest';
    proxy.requests.push(`${request.method} ${request.url}`);
    if (fault === 'dropRequest') {
      response.destroy();
      return;
    }
    if (fault?.status) {
      response
        .writeHead(fault.status, {'Content-Type': 'application/json'})
        .end(JSON.stringify(fault.body));
      return;
    }
    const upstream = sendHttpRequest(
      proxy.targetUrl + request.url,
      {method: request.method, headers: request.headers},
      upstreamResponse => {
        if (fault === 'dropResponse') {
          upstreamResponse.resume();
          response.destroy();
        } else {
          upstreamResponse.on('error', () => response.destroy());
          upstreamResponse.pipe(
            response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
          );
        }
      },
    );
    request.pipe(upstream.on('error', () => response.destroy()));
  });
  return Object.assign(proxy, server);
}
