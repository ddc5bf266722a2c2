/** JSON text that encodes a `Value`. */
export type Json<Value> = string & { readonly encodedValue: Value };

export type SqliteBoolean = 0 | 1;

export function encodeJson<Value>(value: Value): Json<Value> {
  return JSON.stringify(value) as Json<Value>;
}

export function decodeJson<Value>(json: Json<Value>): Value {
  return JSON.parse(json) as Value;
}

export function encodeBoolean(value: boolean): SqliteBoolean {
  return value ? 1 : 0;
}
