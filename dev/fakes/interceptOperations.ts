import { mapValues } from 'es-toolkit';

/** One asynchronous call to an adapter. */
export interface Operation {
  /** The method name, such as `moveFile` or `queryRows`. */
  name: string;
  /** The string arguments joined by spaces: the URIs of a file operation, or the SQL text. */
  target: string;
}

/** Runs before an operation. Throwing fails the operation, and returning a promise delays it. */
export type OperationInterceptor = (operation: Operation) => Promise<void> | void;

const SYNCHRONOUS_METHOD_NAMES = ['getDocumentUri', 'getCacheUri'];
const STREAM_METHOD_NAMES = ['openReader', 'openWriter'];

/** Wraps each asynchronous method of `adapter`, and of the readers and writers that it opens. */
export function interceptOperations<Adapter extends object>(
  adapter: Adapter,
  interceptor: OperationInterceptor,
): Adapter {
  return mapValues(adapter, (method, key) => {
    const name = String(key);
    if (typeof method !== 'function' || SYNCHRONOUS_METHOD_NAMES.includes(name)) return method;

    return async (...parameters: unknown[]): Promise<unknown> => {
      const target = parameters.filter((parameter) => typeof parameter === 'string').join(' ');
      await interceptor({ name, target });
      const result = await Reflect.apply(method, adapter, parameters);
      if (!STREAM_METHOD_NAMES.includes(name)) return result;
      return interceptOperations(result as object, (operation) =>
        interceptor({ ...operation, target }),
      );
    };
  }) as Adapter;
}
