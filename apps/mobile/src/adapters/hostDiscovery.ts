import type { DiscoveredHost, HostDiscovery } from "@waypick/platform";
import Zeroconf, { type Service } from "react-native-zeroconf";

/** `NSBonjourServices` must list this as `_waypick._tcp`. */
const SERVICE = { type: "waypick", protocol: "tcp" };

// Discovery is optional: a helper can always type the address or scan the QR code.
function ignoreError(): void {}

export function createHostDiscovery(): HostDiscovery {
  const publisher = new Zeroconf();

  return {
    async publish({ hostId, eventName, port }) {
      // Not awaited: publishing hangs while the iOS permission prompt is open.
      const publication = publisher.publishService({
        ...SERVICE,
        name: `Waypick ${hostId.slice(0, 8)}`,
        port,
        txt: { hostId, eventName },
      });
      publication.catch(ignoreError);
      return () => {
        // The system renames a service whose name is taken.
        publication.then(({ name }) => publisher.unpublishService(name)).catch(ignoreError);
      };
    },

    scan(listener) {
      // Each instance runs its own scan.
      const scanner = new Zeroconf();
      const hostsByServiceName = new Map<string, DiscoveredHost>();

      function notifyListener(): void {
        const hosts = [...hostsByServiceName.values()];
        // A restarted host can be listed under two service names; the later one is current.
        listener([...new Map(hosts.map((host) => [host.hostId, host])).values()]);
      }

      scanner.on("resolved", (service) => {
        const host = parseHost(service);
        if (!host) return;
        hostsByServiceName.delete(service.name);
        hostsByServiceName.set(service.name, host);
        notifyListener();
      });
      scanner.on("remove", (serviceName) => {
        if (hostsByServiceName.delete(serviceName)) notifyListener();
      });
      scanner.scan(SERVICE);

      return () => {
        scanner.stop();
        scanner.removeDeviceListeners();
      };
    },
  };
}

/** Returns null for any other service, such as the `rnzeroconf-*` probe of a permission check. */
function parseHost({ txt, ipv4, port }: Service): DiscoveredHost | null {
  const hostId = txt?.hostId;
  const eventName = txt?.eventName;
  // iOS also lists the link-local address of a USB or peer-to-peer interface.
  const address = ipv4.find((candidate) => !candidate.startsWith("169.254.")) ?? ipv4[0];
  return hostId && eventName && address ? { hostId, eventName, address, port } : null;
}
