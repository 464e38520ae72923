import { BlockList, isIPv4 } from 'node:net';

function ranges(family: 'ipv4' | 'ipv6', subnets: string): (address: string) => boolean {
  const list = new BlockList();
  for (const subnet of subnets.split(/\s+/)) {
    const [network = '', prefix] = subnet.split('/');
    list.addSubnet(network, Number(prefix), family);
  }
  return (address) => list.check(address, family);
}

const isSpecialV4 = ranges(
  'ipv4',
  `0.0.0.0/8 10.0.0.0/8 100.64.0.0/10 127.0.0.0/8 169.254.0.0/16 172.16.0.0/12 192.0.0.0/24
   192.0.2.0/24 192.168.0.0/16 198.18.0.0/15 198.51.100.0/24 203.0.113.0/24 224.0.0.0/3`,
);
const isGlobalV6 = ranges('ipv6', '2000::/3');
/** Documentation, and the tunnels that wrap an IPv4 address. */
const isSpecialV6 = ranges('ipv6', '2001::/32 2001:db8::/32 2002::/16');

export const isPublicAddress = (address: string): boolean =>
  isIPv4(address) ? !isSpecialV4(address) : isGlobalV6(address) && !isSpecialV6(address);
