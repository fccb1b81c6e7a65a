// Replaces XMLHttpRequest, WebSocket and fetch. No test opens a real connection.
import { URL } from 'node:url';
import { z } from 'zod';
import openApi from '../../../docs/openapi.json';

export const API_URL = 'https://api.example.com';

/** A route handler returns this to fail the request without a reply. */
export const CONNECTION_ERROR = Symbol('CONNECTION_ERROR');

export const network = {};

function findPathTemplate(path) {
  return Object.keys(openApi.paths).find((template) =>
    new RegExp(`^${template.replace('{id}', '[^/]+')}$`).test(path),
  );
}

/** Returns the operation's success status. Throws if `body` is not a reply that the real API could send. */
function validateReply({ responses }, body) {
  const [status, { content }] = Object.entries(responses)[0];
  const jsonSchema = { ...content?.['application/json'].schema, $defs: openApi.components.schemas };
  const schemaText = JSON.stringify(jsonSchema).replaceAll('#/components/schemas/', '#/$defs/');
  (content ? z.fromJSONSchema(JSON.parse(schemaText)) : z.undefined()).parse(body);
  return Number(status);
}

class FakeXMLHttpRequest {
  onloadend = null;
  requestHeaders = {};

  open(method, url) {
    Object.assign(this, { method, url: new URL(url) });
  }

  setRequestHeader(name, value) {
    this.requestHeaders[name] = value;
  }

  getAllResponseHeaders() {
    return 'content-type: application/json';
  }

  abort() {
    clearTimeout(this.replyTimer);
  }

  send(bodyText) {
    const { method, url } = this;
    const template = findPathTemplate(url.pathname);
    const request = {
      route: `${method} ${template}`,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: this.requestHeaders,
      body: bodyText && JSON.parse(bodyText),
    };
    network.requests.push(request);
    try {
      const handleRequest = url.origin === API_URL && network.routes[request.route];
      if (!handleRequest) throw new Error('No route handler.');
      const body = handleRequest(request);
      if (body !== CONNECTION_ERROR) {
        this.status = validateReply(openApi.paths[template][method.toLowerCase()], body);
        this.responseText = JSON.stringify(body) ?? '';
      }
    } catch (error) {
      network.unexpectedRequests.push(`${method} ${url}: ${error.message}`);
    }
    this.replyTimer = setTimeout(() => (this.status ? this.onloadend() : this.onerror()));
  }
}

class FakeWebSocket {
  static OPEN = 1;
  readyState = FakeWebSocket.OPEN;
  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    network.sockets.push(this);
    setTimeout(() => this.onopen?.());
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
    if (this.sentMessages.length === 1) setTimeout(() => this.receiveMessage({ type: 'ready' }));
  }

  close() {
    this.isClosed = true;
  }

  receiveMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

export function resetNetwork() {
  Object.assign(network, { routes: {}, requests: [], sockets: [], unexpectedRequests: [] });
}

export function installNetwork() {
  Object.assign(globalThis, {
    XMLHttpRequest: FakeXMLHttpRequest,
    WebSocket: FakeWebSocket,
    async fetch(url) {
      network.unexpectedRequests.push(`fetch ${url}`);
      throw new TypeError('Network request failed');
    },
  });
}

export function listRequests(route) {
  return network.requests.filter((request) => request.route === route);
}

export function listOpenSockets() {
  return network.sockets.filter((socket) => !socket.isClosed);
}
