import type { Paddock, TestSensor } from './paddock';

declare global {
  var testBluetooth: { paddock: Paddock; links: Set<object> } | undefined;
}

type Filter = { name?: string; services?: string[]; manufacturerData?: { companyIdentifier: number }[] };

/**
 * Runs in the page, so it uses nothing from outside itself. Replaces `navigator.bluetooth` after the Web Bluetooth
 * specification, as a browser that forgets its devices at each visit. A later call only changes the paddock.
 */
export function replaceWebBluetooth(paddock: Paddock): void {
  if (globalThis.testBluetooth) {
    globalThis.testBluetooth.paddock = paddock;
    return;
  }
  const world = { paddock, links: new Set<object>() };
  globalThis.testBluetooth = world;
  const nearby = () => (world.paddock.bluetooth === 'on' ? world.paddock.nearby : []);
  function refuse(name: string): never {
    throw new DOMException('Refused by the Bluetooth stand-in', name);
  }

  function deviceFor({ address, name }: TestSensor, allowed: string[]) {
    const device = new EventTarget();
    const notifying = new Set<() => void>();
    let timer: ReturnType<typeof setInterval> | undefined;
    const inRange = () => nearby().find((it) => it.address === address);
    const linked = (): TestSensor => (gatt.connected && inRange()) || refuse('NetworkError');

    function characteristic(uuid: string) {
      const target = new EventTarget();
      const properties = { read: linked().delivery === 'read', notify: linked().delivery === 'notify' };
      function update() {
        const value = new DataView(Uint8Array.from(linked().characteristics[uuid] ?? []).buffer);
        Object.assign(target, { value }).dispatchEvent(new Event('characteristicvaluechanged'));
        return value;
      }
      return Object.assign(target, {
        uuid,
        properties,
        readValue: async () =>
          linked().fails === 'read' || !properties.read ? refuse('NotSupportedError') : update(),
        async startNotifications() {
          if (linked().delivery !== 'notify') refuse('NotSupportedError');
          notifying.add(update);
          return target;
        },
      });
    }

    function service(uuid: string) {
      if (!allowed.includes(uuid)) refuse('SecurityError');
      if (linked().service !== uuid) refuse('NotFoundError');
      return {
        uuid,
        getCharacteristics: async () => Object.keys(linked().characteristics).map(characteristic),
      };
    }

    const gatt = {
      device,
      connected: false,
      async connect(): Promise<object> {
        if (world.paddock.bluetooth === 'denied') refuse('SecurityError');
        if (!inRange() || inRange()?.fails === 'connect') refuse('NetworkError');
        gatt.connected = true;
        world.links.add(device);
        clearInterval(timer);
        timer = setInterval(() => {
          if (!inRange()) gatt.disconnect();
          for (const notify of notifying) notify();
        }, 250);
        return gatt;
      },
      disconnect() {
        if (!world.links.delete(device)) return;
        gatt.connected = false;
        clearInterval(timer);
        notifying.clear();
        device.dispatchEvent(new Event('gattserverdisconnected'));
      },
      getPrimaryService: async (uuid: string) => service(uuid),
      getPrimaryServices: async () => [service(linked().service)],
    };
    return Object.assign(device, { id: crypto.randomUUID(), name, gatt });
  }

  const matches = (
    sensor: TestSensor,
    { name = sensor.name, services = [], manufacturerData = [] }: Filter,
  ) =>
    name === sensor.name &&
    services.every((uuid) => !sensor.manufacturer && uuid === sensor.service) &&
    manufacturerData.every((it) => it.companyIdentifier === sensor.manufacturer?.companyId);

  const bluetooth = {
    getAvailability: async () => world.paddock.bluetooth !== 'off',
    async requestDevice({
      filters,
      optionalServices = [],
    }: {
      filters: Filter[];
      optionalServices?: string[];
    }) {
      if (world.paddock.bluetooth === 'denied' || !navigator.userActivation.isActive) refuse('SecurityError');
      const picked =
        nearby().find((it) => filters.some((filter) => matches(it, filter))) ?? refuse('NotFoundError');
      return deviceFor(picked, [...optionalServices, ...filters.flatMap((it) => it.services ?? [])]);
    },
  };
  Object.defineProperty(navigator, 'bluetooth', {
    get: () => (world.paddock.bluetooth === 'unsupported' ? undefined : bluetooth),
  });
}
