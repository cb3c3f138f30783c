// partysocket copies each socket message with `new MessageEvent()`, which React Native does not define.

/** React Native defines this global, but its types omit it. */
declare const Event: new (type: string) => object;

class MessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, options: { data?: unknown } = {}) {
    super(type);
    this.data = options.data;
  }
}

if (!('MessageEvent' in globalThis)) Object.assign(globalThis, { MessageEvent });

export {};
