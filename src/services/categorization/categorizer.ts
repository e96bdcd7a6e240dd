/** An on-device model that proposes store categories for an item name. */
export interface Categorizer {
  isAvailable(): boolean;
  /** Returns the model's answer unvalidated. Rejects if the model fails. */
  categorizeName(name: string): Promise<unknown>;
}
