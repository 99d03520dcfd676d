// Whose address a request counts against, for the caps by address.

const { BlockList, isIP } = require('node:net');

// No caller comes from these: private and local networks, and Google's front ends.
const PROXY_NETWORKS = `10.0.0.0/8 172.16.0.0/12 192.168.0.0/16 169.254.0.0/16 127.0.0.0/8
  fc00::/7 fe80::/10 ::1/128
  35.191.0.0/16 130.211.0.0/22 2600:2d00:1:1::/64 2600:2d00:1:b029::/64`.split(/\s+/);

const familyOf = (address) => `ipv${isIP(address)}`;

const proxies = new BlockList();
for (const [start, bits] of PROXY_NETWORKS.map((network) => network.split('/'))) {
  proxies.addSubnet(start, Number(bits), familyOf(start));
}

/** One subscriber has a whole IPv6 /64, so only an address's first four groups count. */
function subscriberOf(address) {
  // IPv4, also when it is written as `::ffff:192.0.2.1`.
  if (address.includes('.')) return address.split(':').pop();
  const [head, tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/**
 * Each proxy adds the address that called it, so the header is read from its end. Whatever stands
 * before the caller's address is the caller's own claim.
 * @param {string} [forwardedFor] the `X-Forwarded-For` header
 * @param {number} [proxyHops] how many public addresses of proxies follow the caller's
 * @returns {string}
 */
function addressOf(forwardedFor = '', proxyHops = 0) {
  const addresses = forwardedFor
    .split(',')
    .map((each) => each.trim())
    .filter((each) => isIP(each) && !proxies.check(each, familyOf(each)));
  const caller = addresses.at(-1 - proxyHops) ?? addresses[0];
  return caller ? subscriberOf(caller) : 'local';
}

module.exports = { addressOf };
