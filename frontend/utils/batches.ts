export function splitIntoBatches<Value>(values: Value[], batchSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_value, batchIndex) =>
    values.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
