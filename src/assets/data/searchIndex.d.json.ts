// Without this declaration the compiler infers a type from every number in searchIndex.json.
declare const index: unknown;
export default index;
