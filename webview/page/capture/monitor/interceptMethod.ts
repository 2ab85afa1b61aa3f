type Method = (...parameters: never[]) => unknown;
type MethodName<Owner> = {
  [Key in keyof Owner]: Owner[Key] extends Method ? Key : never;
}[keyof Owner];

export interface MethodCall<Receiver> {
  receiver: Receiver;
  /** As the page passed them. An interceptor may change them before it calls `callOriginal`. */
  parameters: unknown[];
  callOriginal: () => unknown;
}

/** Routes calls of a built-in method through `interceptCall`. The proxy keeps its name and length. */
export function interceptMethod<Owner extends object>(
  owner: Owner,
  name: MethodName<Owner>,
  interceptCall: (call: MethodCall<Owner>) => unknown,
): void {
  const method: unknown = owner[name];
  if (typeof method !== 'function') return;
  const proxy = new Proxy(method, {
    apply: (original, receiver: Owner, parameters: unknown[]) =>
      interceptCall({
        receiver,
        parameters,
        callOriginal: (): unknown => Reflect.apply(original, receiver, parameters),
      }),
  });
  Reflect.set(owner, name, proxy);
}

/** Calls `listener` after each call of a built-in method that did not throw. */
export function observeMethod<Owner extends object>(
  owner: Owner,
  name: MethodName<Owner>,
  listener: (receiver: Owner, parameters: unknown[], result: unknown) => void,
): void {
  interceptMethod(owner, name, ({ receiver, parameters, callOriginal }) => {
    const result = callOriginal();
    listener(receiver, parameters, result);
    return result;
  });
}
