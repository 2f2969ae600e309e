import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber can use every address of their prefix, which is commonly a /64 or a /56. */
const MAX_PREFIX_BYTE_COUNT = 7;

const IPV4_BYTE_COUNT = 4;
const IPV4_BLOCK_BYTE_COUNT = 1;
const IPV6_BLOCK_BYTE_COUNT = 3;

/** Returns the dot-separated bytes of an IPv4 `ipAddress`, or of the /56 prefix of an IPv6 one. */
export function getIpNetwork(ipAddress: string): string {
  return ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, MAX_PREFIX_BYTE_COUNT).join('.')
    : 'unknown';
}

/**
 * Returns the IPv4 /8 or IPv6 /24 prefix of `network`, a result of `getIpNetwork`. The networks that
 * one provider assigns are in few such blocks.
 */
export function getAddressBlock(network: string): string {
  const bytes = network.split('.');
  const isIpv4 = bytes.length === IPV4_BYTE_COUNT;
  return bytes.slice(0, isIpv4 ? IPV4_BLOCK_BYTE_COUNT : IPV6_BLOCK_BYTE_COUNT).join('.');
}
