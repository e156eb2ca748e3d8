// Without this declaration the compiler spends seconds inferring a type for yearStats.json.
declare const records: unknown[];
export default records;
