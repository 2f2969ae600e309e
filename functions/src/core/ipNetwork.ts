import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber can use every address of their prefix, which is commonly a /64 or a /56. */
const MAX_PREFIX_BYTE_COUNT = 7;

/** Returns the dot-separated bytes of an IPv4 `ipAddress`, or of the /56 prefix of an IPv6 one. */
export function getIpNetwork(ipAddress: string): string {
  return ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, MAX_PREFIX_BYTE_COUNT).join('.')
    : 'unknown';
}
