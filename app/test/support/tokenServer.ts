import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const NOT_SIGNED_IN = { code: 'not_signed_in', message: 'The token is expired.' };

function sendJson(response, status, body) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** A loopback server that rotates tokens, and echoes the headers of each authenticated request. */
export async function startTokenServer() {
  const state = { usedRefreshTokens: [], dropsRefreshResponses: false, proxyPageStatus: null };
  const getCurrentToken = () => `token-${state.usedRefreshTokens.length}`;

  async function refreshSession(request, response) {
    const { refreshToken } = await json(request);
    if (refreshToken === 'revoked') return sendJson(response, 401, NOT_SIGNED_IN);
    const refreshCount = state.usedRefreshTokens.push(refreshToken);
    if (state.dropsRefreshResponses) return response.destroy();
    sendJson(response, 200, { token: getCurrentToken(), refreshToken: `refresh-${refreshCount}` });
  }

  const server = createServer((request, response) => {
    if (state.proxyPageStatus)
      return response.writeHead(state.proxyPageStatus).end('<html></html>');
    if (request.url === '/auth/refresh') return refreshSession(request, response);
    const isSignedIn = request.headers.authorization === `Bearer ${getCurrentToken()}`;
    return isSignedIn
      ? sendJson(response, 200, request.headers)
      : sendJson(response, 401, NOT_SIGNED_IN);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close().closeAllConnections();
    },
  });
}
