import { useState } from "react";

/** `value`, or the last one that was defined. */
export function useLastDefinedValue<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(() => value);
  return value ?? lastValue;
}
