/** A value with change listeners, in the shape that `useSyncExternalStore` expects. */
export class ObservableValue<Value> {
  private readonly listeners = new Set<() => void>();
  private value: Value;

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  getSnapshot = (): Value => this.value;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected publishChanges(changes: Partial<Value>): void {
    this.value = { ...this.value, ...changes };
    this.listeners.forEach(listener => listener());
  }
}
