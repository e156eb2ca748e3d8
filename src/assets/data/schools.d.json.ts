// Without this declaration the compiler spends seconds inferring a type for schools.json.
declare const records: unknown[];
export default records;
