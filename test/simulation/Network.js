import axios, { AxiosError } from 'axios';

const PROXY_RESPONSES = [
  { status: 200, data: '<html>Sign in to the Wi-Fi</html>' },
  { status: 200, data: '' },
  { status: 200, data: '{}' },
  { status: 401, data: '' },
  { status: 403, data: '<html>Forbidden</html>' },
  { status: 502, data: '<html>Bad Gateway</html>' },
];

/** Holds each request and each response until the simulation delivers it, so a seed fixes their order. */
export class Network {
  #packets = [];
  #sentWrites = [];

  constructor(random) {
    this.random = random;
  }

  get isIdle() {
    return this.#packets.length === 0;
  }

  /** Creates the axios adapter of an app process, which hears nothing once it is killed. */
  createHttpAdapter(appProcess) {
    return (config) =>
      new Promise((resolve, reject) => {
        if (appProcess.isKilled) return;
        function settleRequest(response) {
          if (appProcess.isKilled) return;
          if (response && config.validateStatus(response.status)) resolve(response);
          else reject(new AxiosError('request failed', undefined, config, undefined, response));
        }
        this.#packets.push({ config, settleRequest, response: null });
      });
  }

  async deliverPacket() {
    const packet = this.#takePacket();
    if (packet?.response) packet.settleRequest(packet.response);
    else if (packet) this.#packets.push({ ...packet, response: await sendRequest(packet.config) });
  }

  /** Loses a request before the server sees it, or a response after the server has committed. */
  dropPacket() {
    this.#takePacket()?.settleRequest(undefined);
  }

  interceptPacket() {
    this.#takePacket()?.settleRequest({ headers: {}, ...this.random.pickItem(PROXY_RESPONSES) });
  }

  /** Delivers a late copy of any earlier write. */
  async repeatWrite() {
    if (this.#sentWrites.length > 0) await sendRequest(this.random.pickItem(this.#sentWrites));
  }

  #takePacket() {
    if (this.isIdle) return null;
    const [packet] = this.#packets.splice(this.random.nextInteger(this.#packets.length), 1);
    if (packet.config.url.startsWith('/records')) this.#sentWrites.push(packet.config);
    return packet;
  }
}

async function sendRequest(config) {
  const response = await fetch(axios.getUri(config), {
    method: config.method,
    headers: config.headers.toJSON(true),
    body: config.data,
  });
  const headers = Object.fromEntries(response.headers);
  return { status: response.status, headers, data: await response.text() };
}
