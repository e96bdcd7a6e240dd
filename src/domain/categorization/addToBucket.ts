/** Appends `value` to the array at `key`, creating the array if it is absent. */
export const addToBucket = <Value>(
  buckets: Map<string, Value[]>,
  key: string,
  value: Value,
): void => {
  const bucket = buckets.get(key);
  if (bucket) {
    bucket.push(value);
  } else {
    buckets.set(key, [value]);
  }
};
